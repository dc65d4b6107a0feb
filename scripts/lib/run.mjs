import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...parts) => join(root, ...parts);

/** Runs a command to its end, and ends this script with it if it fails. */
export function run(command, args, { cwd = '.', env = {} } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: fromRoot(cwd),
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) fail(`Failed: ${[command, ...args].join(' ')} ${error?.message ?? ''}`);
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}
