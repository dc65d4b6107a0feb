import { pathToFileURL } from 'node:url';

import { serverCli } from './prepare.mjs';

/** In this very process, so that signals and the exit code are the server's own. */
export async function runServer(args) {
  process.argv = [process.execPath, serverCli, ...args];
  await import(pathToFileURL(serverCli).href);
}
