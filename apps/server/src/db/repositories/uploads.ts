import type { ByteRange } from '@complaints/contracts';
import { sql, type Expression, type SqlBool } from 'kysely';

import { compileInsert, compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';
import type { Uploader } from './attachments';

export type Upload = Omit<Tables['uploads'], 'ranges'> & { ranges: ByteRange[] };

const selectUpload = compileOnce((query, { id }: { id: string }) =>
  query.selectFrom('uploads').selectAll().where('id', '=', id)
);

export async function findUpload(db: Db, id: string): Promise<Upload | undefined> {
  const [row] = await selectUpload(db, { id });
  return row && { ...row, ranges: JSON.parse(row.ranges) };
}

export async function saveUpload({ query }: Db, upload: Upload) {
  const { storedBytes, uploadedAt } = upload;
  const ranges = JSON.stringify(upload.ranges);
  await query
    .insertInto('uploads')
    .values({ ...upload, ranges })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ storedBytes, ranges, uploadedAt })
    )
    .execute();
}

export const insertPart = compileInsert('uploadParts');

export function listParts({ query }: Db, uploadId: string) {
  return query
    .selectFrom('uploadParts')
    .selectAll()
    .where('uploadId', '=', uploadId)
    .orderBy('start')
    .execute();
}

/** Gives the storage keys of their parts. */
async function deleteUploads({ query }: Db, chosen: Expression<SqlBool>) {
  const parts = await query
    .deleteFrom('uploadParts')
    .where('uploadId', 'in', query.selectFrom('uploads').select('id').where(chosen))
    .returning('storageKey')
    .execute();
  await query.deleteFrom('uploads').where(chosen).execute();
  return parts.map((part) => part.storageKey);
}

export const deleteUpload = (db: Db, id: string) => deleteUploads(db, sql`id = ${id}`);

export const deleteAbandonedUploads = (db: Db, uploadedBy: string) =>
  deleteUploads(db, sql`"uploadedAt" <= ${uploadedBy}`);

/** An unfinished upload counts as the file that it will be, or as its parts if they take more. */
export async function measureUploads({ query }: Db, uploader: Uploader, requestId: string) {
  const isTheirs = sql`"userId" = ${uploader.userId} and "byStaff" = ${uploader.byStaff}`;
  const { rows } = await sql<{ bytes: number | null; files: number }>`
    select sum(bytes) as bytes, count(*) filter (where "requestId" = ${requestId}) as files
    from (
      select "requestId", case when position is null then "sizeBytes" else 0 end as bytes
      from attachments where ${isTheirs}
      union all
      select "requestId", case when "storedBytes" > "sizeBytes" then "storedBytes" else "sizeBytes" end
      from uploads where ${isTheirs}
    ) as theirs
  `.execute(query);
  return { unboundBytes: Number(rows[0]!.bytes), requestFiles: Number(rows[0]!.files) };
}
