// Runs slow statements on a connection of its own, off the thread that answers calls. Plain
// JavaScript, so that it runs alike from the source and from beside the bundle.
import { dirname } from 'node:path';
import { parentPort, workerData as path } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

const emptyLog = (connection) => connection.pragma('wal_checkpoint(truncate)')[0].busy === 0;

const tasks = {
  copyLog: (connection) => connection.pragma('wal_checkpoint(passive)')[0].busy === 0,
  emptyLog,
  rewrite(connection) {
    // Its working copy holds all the data, which must not leave the data folder.
    connection.pragma(`temp_store_directory = '${dirname(path).replaceAll("'", "''")}'`);
    return emptyLog(connection.exec('vacuum'));
  },
};

parentPort.on('message', (task) => {
  let connection;
  let outcome;
  try {
    connection = new Sqlite(path, { fileMustExist: true, timeout: 250 });
    connection.exec('pragma synchronous = full; pragma secure_delete = on');
    outcome = { done: tasks[task](connection) };
  } catch ({ message, code }) {
    outcome = { fault: { message, code } };
  } finally {
    connection?.close();
  }
  parentPort.postMessage(outcome);
});
