// Expo for a development build on one's own phone, beside a stand-in that the phone can reach.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { expoCli, expoSettings } from './lib/expo.mjs';
import { phoneSettings } from './lib/phoneSettings.mjs';
import { buildServer, install, serverCli } from './lib/prepare.mjs';
import { fromRoot } from './lib/run.mjs';

const settings = phoneSettings(process.env, networkInterfaces());
install();
buildServer();

const start = (args, env, stdin) =>
  spawn(process.execPath, args, {
    cwd: fromRoot('apps/mobile'),
    env: { ...process.env, ...env },
    stdio: [stdin, 'inherit', 'inherit'],
  });

const children = [
  start([serverCli, 'stand-in'], settings.standIn, 'ignore'),
  start(
    [expoCli, 'start', '--dev-client', '--host', settings.expoHost, ...process.argv.slice(2)],
    { ...expoSettings, ...settings.expo },
    'inherit'
  ),
];

function stopBoth(code) {
  process.exitCode ||= code;
  for (const child of children) child.kill();
}

for (const child of children) child.on('exit', (code) => stopBoth(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopBoth(0));
