import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import { people } from './client';
import { onEngine } from './engine';

export { freePorts } from './freePorts';

const cli = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** A process that ends with the test at the latest. */
export function launch(command, args, env = {}) {
  const child = spawn(command, args, { env: { PATH: process.env.PATH, ...env } });
  const exited = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  const printed = { out: '', err: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (printed.out += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (printed.err += text));
  return { child, exited, printed };
}

export async function runCli(args, env) {
  const { exited, printed } = launch(process.execPath, [cli, ...args], onEngine(env));
  return { code: await exited, ...printed };
}

/** The built server as a process. `wrapper` is a command to run it through. */
export async function serverProcess(command, settings, { gateway, wrapper = [] } = {}) {
  const [program, ...args] = [...wrapper, process.execPath, cli, command];
  const running = launch(program, args, onEngine(settings));
  const url = await new Promise((resolve, reject) => {
    running.child.stdout.on('data', function lookForAddress() {
      const address = /https?:\/\/[\d.]+:\d+/.exec(running.printed.out)?.[0];
      if (!address) return;
      running.child.stdout.off('data', lookForAddress);
      resolve(address);
    });
    running.exited.then(() => reject(new Error(running.printed.err)));
  });
  return { ...running, ...people(url, settings.ADMIN_TOKEN, gateway?.codeFor) };
}
