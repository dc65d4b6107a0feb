import { stat, statfs } from 'node:fs/promises';

export type DiskSpace = { freeBytes: number; databaseBytes: number };

/** A database that is not a file takes no room here. */
export async function measureDisk(folder: string, database: string): Promise<DiskSpace> {
  const { bavail, bsize } = await statfs(folder);
  const file = await stat(database).catch(() => undefined);
  return { freeBytes: bavail * bsize, databaseBytes: file?.size ?? 0 };
}

// SQLite reports a full disk as such only for some writes, and a quota or size limit for none.
// 53100 is PostgreSQL's.
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE|SHMOPEN)|53100)$/;

export const isDiskFull = (error: unknown) =>
  DISK_FULL.test((error as NodeJS.ErrnoException).code ?? '');
