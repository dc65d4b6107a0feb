import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Call at the top of a test file: a `CONTENT_DIR` that holds these files, by name. */
export function contentFolder(files) {
  const folder = mkdtempSync(join(tmpdir(), 'content-'));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(folder, `${name}.json`), JSON.stringify(content));
  }
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
