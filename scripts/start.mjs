import { buildServer, buildWeb, install, webFolder } from './lib/prepare.mjs';
import { fromRoot } from './lib/run.mjs';
import { runServer } from './lib/runServer.mjs';

install();
buildServer();
buildWeb();
process.env.DATA_DIR ??= fromRoot('.data');
await runServer(['stand-in', '--web', webFolder]);
