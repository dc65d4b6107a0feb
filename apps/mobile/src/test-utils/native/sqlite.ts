import { nativeCall, never, state } from '../state';

function bindings(params) {
  return params.flat().map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

export const openDatabaseAsync = nativeCall((name) => {
  const { databases } = state();
  const Sqlite = outsideJest.require('better-sqlite3');
  if (!databases.has(name)) databases.set(name, new Sqlite(':memory:'));
  const database = databases.get(name);

  // Work that a finished test left behind stops here, as it would in a closed app.
  const call = (query) =>
    nativeCall((sql, ...params) => (database.open ? query(sql, bindings(params)) : never()));

  return {
    execAsync: call((sql) => void database.exec(sql)),
    runAsync: call((sql, params) => {
      const { changes, lastInsertRowid } = database.prepare(sql).run(...params);
      return { changes, lastInsertRowId: lastInsertRowid };
    }),
    getAllAsync: call((sql, params) => database.prepare(sql).all(...params)),
    getFirstAsync: call((sql, params) => database.prepare(sql).get(...params) ?? null),
  };
});
