#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { backUp } from './commands/backup';
import { progressLines } from './commands/copying';
import { moveToPostgres } from './commands/moveToPostgres';
import { rekey } from './commands/rekey';
import { restore } from './commands/restore';
import { serve } from './commands/serve';
import { startStandIn } from './commands/standIn';
import { isDiskFull } from './files/diskSpace';
import { describeSettings } from './startup/settings';
import type { RunningServer } from './startup/startServer';
import { version } from './version';

/** The package carries the web build beside this file; a checkout does not. */
const packagedWeb = fileURLToPath(new URL('web', import.meta.url));

function stopOnSignal(server: RunningServer) {
  let stopping: Promise<void> | undefined;
  const stop = () => void (stopping ??= server.stop());
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

const progress = progressLines(console.log);

const program = new Command('complaint-service')
  .description("The server for citizens' complaints, travel ban requests and detainee inquiries.")
  .version(version)
  .addHelpText('afterAll', `\nSettings, from the environment:\n${describeSettings()}`);

program
  .command('stand-in')
  .description('run a server for trying the app: a fixed code, no SMS, and an API page at /docs')
  .option('--web <dir>', "serve this web build of the app at / (default: the package's own)")
  .action(async ({ web = existsSync(packagedWeb) ? packagedWeb : undefined }) => {
    const server = await startStandIn(process.env, web);
    stopOnSignal(server);
    console.log(server.greeting);
  });

program
  .command('serve')
  .description(
    'run the real server; needs DATA_DIR, DATA_KEY, ADMIN_TOKEN, SMS_URL, and TLS_CERT with TLS_KEY or TRUST_PROXY'
  )
  .action(async () => stopOnSignal(await serve(process.env)));

program
  .command('backup')
  .description('copy the data consistently, also while it is being served')
  .argument('<folder>', 'a new or empty folder')
  .action(async (folder) => console.log(await backUp(process.env, folder, progress)));

program
  .command('restore')
  .description('fill a new or empty DATA_DIR from a backup, and end all sessions')
  .argument('<folder>', 'a folder that backup made')
  .requiredOption(
    '--next-reference <reference>',
    'the next reference to give out, above every one given so far, such as R-2027-004000'
  )
  .option(
    '--without-ledger',
    'do not read the ledger: deletions and holds since the backup are lost'
  )
  .action(async (folder, options) =>
    console.log(await restore(process.env, folder, options, progress))
  );

program
  .command('rekey')
  .description("copy a stopped server's data from under DATA_KEY to under NEW_DATA_KEY")
  .argument('<folder>', 'a new or empty folder')
  .action(async (folder) => console.log(await rekey(process.env, folder, progress)));

program
  .command('move-to-postgres')
  .description("copy a stopped server's SQLite data into the empty database at DATABASE_URL")
  .action(async () => console.log(await moveToPostgres(process.env, progress)));

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  const full = `The disk is full: free some space for ${error.path ?? 'the data'}. (${error.code})`;
  console.error(isDiskFull(error) ? full : error.message);
  process.exitCode = 1;
});
