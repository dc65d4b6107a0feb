import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { sql } from 'kysely';

import type { Query } from './engine';
import { SERVING_LOCK } from './postgresListener';

// What the commands need of PostgreSQL, and a server does not.

async function runTool(tool: string, location: string, args: string[]) {
  // Anyone on the machine can read a command's arguments, so the password goes by the environment.
  const url = new URL(location);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  try {
    await promisify(execFile)(tool, ['--no-password', `--dbname=${url.href}`, ...args], { env });
  } catch (error) {
    const { code, stderr } = error as NodeJS.ErrnoException & { stderr: string };
    if (code === 'ENOENT') throw new Error(`${tool} is not on PATH. Install PostgreSQL's client.`);
    throw new Error(`${tool} failed. ${stderr.trim()}`);
  }
}

/** Dumps one moment of the database, and lets `read` see that same moment. */
export function dump<Value>(
  { query, url }: { query: Query; url: string },
  file: string,
  read: (moment: Query) => Promise<Value>
): Promise<Value> {
  const oneMoment = query.transaction().setIsolationLevel('repeatable read');
  return oneMoment.execute(async (moment) => {
    const { rows } = await sql<{ id: string }>`select pg_export_snapshot() as id`.execute(moment);
    const options = ['--format=custom', '--no-unlogged-table-data', `--snapshot=${rows[0]!.id}`];
    await runTool('pg_dump', url, [...options, `--file=${file}`]);
    return read(moment);
  });
}

export function loadDump(url: string, file: string) {
  const options = ['--single-transaction', '--no-owner', '--no-privileges'];
  return runTool('pg_restore', url, [...options, file]);
}

async function hasOwnTables(query: Query) {
  const { rows } = await sql`
    select where to_regclass('"referenceCounters"') is not null
      and to_regclass('metadata') is not null`.execute(query);
  return rows.length > 0;
}

/** Whether a server has used this database, or a command has filled it. */
export async function hasOwnData(query: Query) {
  const anyRow = query.selectFrom('metadata').select('name');
  return (await hasOwnTables(query)) && Boolean(await anyRow.executeTakeFirst());
}

/** Has no tables, or only those that a killed copy left with nothing in them. */
async function isEmpty(query: Query) {
  if (await hasOwnTables(query)) return !(await hasOwnData(query));
  const tables = await query.introspection.getTables({ withInternalKyselyTables: true });
  return tables.every(({ isView }) => isView);
}

async function dropTables(query: Query, names: string[]) {
  const tables = [...names, 'kysely_migration', 'kysely_migration_lock'].map(sql.table);
  await sql`drop table if exists ${sql.join(tables)}, unlogged."callCounts"`.execute(query);
  await sql`drop schema if exists unlogged`.execute(query);
}

/** Runs `fill` on a database that is empty, and drops `ownTables` again if that fails. */
export async function fillEmptyDatabase<Value>(
  query: Query,
  { setting, ownTables }: { setting: string; ownTables: string[] },
  fill: () => Promise<Value>
) {
  if (!(await isEmpty(query))) throw new Error(`The database at ${setting} must be empty.`);
  await dropTables(query, ownTables);
  try {
    const value = await fill();
    // Until it has seen the new rows, the planner would take every table for empty.
    await sql`analyze`.execute(query).catch(() => {});
    return value;
  } catch (error) {
    await dropTables(query, ownTables).catch(() => {});
    throw error;
  }
}

/** Runs `work` if no server is using the database, and lets none start meanwhile. */
export function whileStopped<Value>(query: Query, work: () => Promise<Value>) {
  return query.connection().execute(async (connection) => {
    const lock = sql.raw(SERVING_LOCK);
    const { rows } = await sql`select where pg_try_advisory_lock(${lock})`.execute(connection);
    if (rows.length === 0) throw new Error('DATABASE_URL is in use. Stop every server first.');
    return work();
  });
}
