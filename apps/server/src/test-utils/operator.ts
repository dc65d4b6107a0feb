import { randomBytes } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { onTestFinished, vi } from 'vitest';

import { backUp } from '../commands/backup';
import { rekey } from '../commands/rekey';
import { restore } from '../commands/restore';
import { databaseOf, onEngine } from './engine';
import { tempFolder } from './folders';

// The operator's commands, on this run's engine. Each gives the settings that serve its result.

export const newKey = () => randomBytes(32).toString('base64');

export async function takeBackup(settings) {
  const folder = tempFolder();
  await backUp(onEngine(settings), folder);
  return folder;
}

export async function restoreBackup(backup, { DATA_KEY }, { settings, ...options } = {}) {
  const target = onEngine({ DATA_DIR: tempFolder(), ...settings });
  const report = await restore(target, backup, { nextReference: '100', ...options });
  return { report, settings: { ...target, DATA_KEY } };
}

export async function changeKey(settings, progress?) {
  const [from, to] = [onEngine(settings), { DATA_DIR: tempFolder(), DATA_KEY: newKey() }];
  const NEW_DATABASE_URL = from.DATABASE_URL && databaseOf(to.DATA_DIR);
  const environment = { NEW_DATA_KEY: to.DATA_KEY, NEW_DATABASE_URL, ...from };
  return { report: await rekey(environment, to.DATA_DIR, progress), settings: to };
}

/** Each release keeps a folder and a backup of made-up data here. */
export const fixtures = join(import.meta.dirname, '../../fixtures');
export const FIXTURE_KEY = Buffer.from('a key for made-up test data only').toString('base64');

/** A copy of a release's data, with the clock set to the day that it was written. */
export function openFixture(release) {
  const stored = JSON.parse(readFileSync(join(fixtures, release, 'expected.json'), 'utf8'));
  const DATA_DIR = tempFolder();
  cpSync(join(fixtures, release, 'data'), DATA_DIR, { recursive: true });
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(stored.at) });
  onTestFinished(() => void vi.useRealTimers());
  const backup = join(fixtures, release, 'backup');
  return { stored, backup, settings: { DATA_DIR, DATA_KEY: FIXTURE_KEY } };
}
