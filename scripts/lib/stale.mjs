import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const NOT_SOURCE =
  /^(\..*|node_modules|dist|generated|coverage|android|ios|__tests__|test-utils|bench)$/;

/** Runs `make` unless `stamp` shows that it last succeeded on these very sources. */
export function whenStale({ sources, stamp }, make) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}

/** A source is a file, or a folder when it ends with a slash. */
function filesUnder(source) {
  if (!source.endsWith('/')) return [source];
  return readdirSync(source, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => filesUnder(join(source, entry.name, entry.isDirectory() ? '/' : '')))
    .sort();
}
