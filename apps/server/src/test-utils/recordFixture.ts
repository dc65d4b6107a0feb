import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { test } from 'vitest';

import { backUp } from '../commands/backup';
import { readBackupNote, writeBackupNote } from '../commands/backupNote';
import { version } from '../version';
import { storeEverything } from './everything';
import { FIXTURE_KEY, fixtures } from './operator';
import { realServer } from './servers';

// Run by scripts/record-fixture.mjs, through the test runner, whose helpers it needs.
test(`record the fixture of ${version}`, async () => {
  const folder = join(fixtures, version);
  const [DATA_DIR, backup] = [join(folder, 'data'), join(folder, 'backup')];
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);

  const server = await realServer({ DATA_DIR, DATA_KEY: FIXTURE_KEY });
  const stored = await storeEverything(server);
  await server.stop();
  await backUp({ DATA_DIR }, backup);

  // No later test may take up a ledger that it finds at this machine's path.
  const note = await readBackupNote(backup);
  await writeBackupNote(backup, { ...note, ledger: { ...note.ledger, folders: ['/gone/ledger'] } });
  rmSync(join(DATA_DIR, 'lock'));
  writeFileSync(join(folder, 'expected.json'), JSON.stringify(stored, null, 2));
});
