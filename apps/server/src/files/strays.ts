import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { namesIn } from './namesIn';

export type Strays = ReturnType<typeof openStrays>;

type Sweep = {
  listNamed: () => Promise<Set<string>>;
  now: string;
  /** Files written within this many milliseconds may be uploads whose rows are still to come. */
  spareFor: number;
  eraseSetAsideBy: string;
};

/** Another call or process may have removed or moved the file first. */
const unlessGone = (error: NodeJS.ErrnoException) =>
  error.code === 'ENOENT' ? undefined : Promise.reject(error);

/**
 * Files that no row names. A crash leaves such files, but so does an older database put in place by
 * mistake, so they wait in `asideFolder`, as `<storage key>.<time>`, before they are erased.
 */
export function openStrays(filesFolder: string, asideFolder: string) {
  async function setAside(storageKeys: string[], now: string) {
    if (storageKeys.length > 0) await mkdir(asideFolder, { recursive: true, mode: 0o700 });
    for (const storageKey of storageKeys) {
      const aside = join(asideFolder, `${storageKey}.${Date.parse(now)}`);
      await rename(join(filesFolder, storageKey), aside).catch(unlessGone);
    }
  }

  async function isSettled(storageKey: string, spareFor: number) {
    const file = await stat(join(filesFolder, storageKey)).catch(unlessGone);
    return file?.isFile() && (spareFor === 0 || Date.now() - file.mtimeMs >= spareFor);
  }

  async function sweep({ listNamed, now, spareFor, eraseSetAsideBy }: Sweep) {
    // Listed before the rows are, so that a file which gets its row meanwhile is not a stray.
    const present = await namesIn(filesFolder);
    const named = await listNamed();
    const counts = { setAside: 0, returned: 0, erased: 0 };

    for (const name of await namesIn(asideFolder)) {
      const [, storageKey = '', time] = /^(.*)\.(\d+)$/.exec(name) ?? [];
      if (named.has(storageKey)) {
        await rename(join(asideFolder, name), join(filesFolder, storageKey)).catch(unlessGone);
        counts.returned++;
      } else if (Number(time) <= Date.parse(eraseSetAsideBy)) {
        await rm(join(asideFolder, name), { force: true });
        counts.erased++;
      }
    }
    for (const storageKey of present) {
      if (named.has(storageKey) || !(await isSettled(storageKey, spareFor))) continue;
      await setAside([storageKey], now);
      counts.setAside++;
    }
    return counts;
  }

  return { setAside, sweep };
}
