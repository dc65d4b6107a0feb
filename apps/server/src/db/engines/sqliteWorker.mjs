// Runs one slow statement on a connection of its own, off the thread that answers calls. Plain
// JavaScript, so that it runs alike from the source and from beside the bundle.
import { dirname } from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

const { path, task } = workerData;
const connection = new Sqlite(path, { fileMustExist: true, timeout: 250 });
let outcome = {};
try {
  connection.exec('pragma synchronous = full; pragma secure_delete = on');
  if (task === 'rewrite') {
    // Its working copy holds all the data, which must not leave the data folder.
    connection.pragma(`temp_store_directory = '${dirname(path).replaceAll("'", "''")}'`);
    connection.exec('vacuum');
  }
  outcome = { logEmptied: connection.pragma('wal_checkpoint(truncate)')[0].busy === 0 };
} catch ({ message, code }) {
  outcome = { fault: { message, code } };
} finally {
  connection.close();
}
parentPort.postMessage(outcome);
