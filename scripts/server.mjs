// Any of the server's commands, from a checkout.
import { buildServer, install } from './lib/prepare.mjs';
import { runServer } from './lib/runServer.mjs';

install();
buildServer();
await runServer(process.argv.slice(2));
