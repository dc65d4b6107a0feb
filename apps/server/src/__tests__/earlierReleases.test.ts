import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { moveToPostgres } from '../commands/moveToPostgres';
import { emptyDatabase, onPostgres } from '../test-utils/engine';
import { expectEverything } from '../test-utils/everything';
import { rawBytes } from '../test-utils/folders';
import { changeKey, fixtures, openFixture, restoreBackup } from '../test-utils/operator';
import { realServer } from '../test-utils/servers';

describe.each(readdirSync(fixtures))('what release %s stored', (release) => {
  test('opens and reads the same', async () => {
    const { settings, stored } = openFixture(release);
    await expectEverything(await realServer(settings), stored);
  });

  test('restores from the backup that it made', async () => {
    const { settings, stored, backup } = openFixture(release);
    const ledger = join(settings.DATA_DIR, 'ledger');
    const where = { DATABASE_URL: undefined, ...(existsSync(ledger) && { LEDGER_DIR: ledger }) };

    const restored = await restoreBackup(backup, settings, { settings: where });

    await expectEverything(await realServer(restored.settings), stored, { restored: true });
  });

  test('takes a new key, and is itself left as it was', async () => {
    const { settings, stored } = openFixture(release);
    const before = rawBytes(settings.DATA_DIR);

    const rekeyed = await changeKey(settings);

    expect(rawBytes(settings.DATA_DIR).equals(before)).toBe(true);
    await expectEverything(await realServer(rekeyed.settings), stored);
  });

  test.runIf(onPostgres)('moves to PostgreSQL', async () => {
    const { settings, stored } = openFixture(release);
    const moved = { ...settings, DATABASE_URL: emptyDatabase() };

    await moveToPostgres(moved);

    await expectEverything(await realServer(moved), stored);
  });
});
