import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { namesIn } from './namesIn';
import { syncToDisk } from './syncToDisk';

// What no restore may undo. An entry is an empty file, `<kind>/<id>_<time>`: it is there whole or
// not at all, any number of processes can add one, and two copies merge by their names alone.

/** `origin` tells one ledger from another. It is copied last, so a copy that has it is whole. */
const kinds = ['deletion', 'hold', 'release', 'revocation', 'origin'] as const;
type Kind = (typeof kinds)[number];

/** A deletion names an account, a hold or release a request, and a revocation a reviewer. */
export type LedgerKind = Exclude<Kind, 'origin'>;

export type Ledger = Awaited<ReturnType<typeof openLedger>>;

async function add(folder: string, kind: Kind, names: string[]) {
  if (names.length === 0) return;
  const made = await mkdir(join(folder, kind), { recursive: true, mode: 0o700 });
  for (const name of names) await writeFile(join(folder, kind, name), '', { mode: 0o600 });
  await syncToDisk(join(folder, kind));
  if (made) await syncToDisk(folder);
}

async function merge(folders: string[]) {
  for (const kind of kinds) {
    const lists = await Promise.all(folders.map((folder) => namesIn(join(folder, kind))));
    const all = new Set(lists.flat());
    if (kind === 'origin' && all.size === 0) all.add(`${randomUUID()}_${Date.now()}`);
    for (const [index, folder] of folders.entries()) {
      const present = new Set(lists[index]);
      const absent = [...all].filter((name) => !present.has(name));
      await add(folder, kind, absent);
    }
  }
}

/** The ledgers of which `folder` is a whole copy; none if it is gone. */
export const ledgerOrigins = (folder: string) => namesIn(join(folder, 'origin'));

/**
 * Keeps the same entries in each of `folders`. Those in `earlier`, where older backups will look,
 * are kept up too for as long as they exist.
 */
export async function openLedger(folders: [string, ...string[]], earlier: string[] = []) {
  const copies = () => [...folders, ...earlier.filter((path) => existsSync(join(path, 'origin')))];
  await merge(copies());

  async function list(kind: LedgerKind) {
    const names = await namesIn(join(folders[0], kind));
    return names.flatMap((name) => {
      const [, id, time] = /^([\w-]+)_(\d+)$/.exec(name) ?? [];
      return id ? [{ kind, id, time: Number(time) }] : [];
    });
  }

  /** The last hold or release of each request. */
  async function holds() {
    const entries = [...(await list('release')), ...(await list('hold'))];
    return new Map(entries.sort((a, b) => a.time - b.time).map((entry) => [entry.id, entry]));
  }

  return {
    /** Set whenever the database may lack an entry, so that the next run of the jobs replays it. */
    needsReplay: true,
    holds,

    /** When each account was deleted, or each reviewer revoked. */
    async times(kind: 'deletion' | 'revocation') {
      return new Map((await list(kind)).map(({ id, time }) => [id, new Date(time).toISOString()]));
    },

    /** On disk when it resolves; in no copy when it rejects. */
    async note(kind: LedgerKind, id: string, at: string) {
      // Holds and releases keep their order even if the clock was set back between them.
      const last = kind === 'hold' || kind === 'release' ? (await holds()).get(id) : undefined;
      const time = Math.max(Date.parse(at), (last?.time ?? 0) + 1);
      const name = `${id}_${time}`;
      try {
        for (const folder of copies()) await add(folder, kind, [name]);
      } catch (error) {
        await Promise.allSettled(copies().map((folder) => rm(join(folder, kind, name))));
        throw error;
      }
    },
  };
}
