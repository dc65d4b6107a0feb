import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { freePorts } from './freePorts';

// The benchmark uses this too, so it knows nothing of the test runner.

const DEBIAN = '/usr/lib/postgresql';
const newest = Math.max(...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map(Number) : []));
const tool = (name: string) => join(DEBIAN, String(newest), 'bin', name);

export const hasPostgres = newest >= 15 && existsSync(tool('initdb'));

export function psql(url: string, statement: string): string {
  const args = ['-XAtq', '-d', url, '-c', statement];
  return execFileSync(tool('psql'), args, { encoding: 'utf8', maxBuffer: Infinity, stdio: 'pipe' });
}

/** PostgreSQL refuses to run as root. */
function owner() {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

/** A throwaway PostgreSQL on loopback, reached as a plain user with a password. */
export async function startCluster(settings: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'complaint-postgres-'));
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(tool(name), ['-D', folder, ...args], { cwd: folder, ...user });
  const start = () => run('pg_ctl', '-l', join(folder, 'server.log'), 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');

  const [port] = await freePorts(1);
  const access = ['--auth-local=trust', '--auth-host=scram-sha-256', '--username=postgres'];
  await run('initdb', '--no-sync', '--encoding=UTF8', '--no-locale', ...access);
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, ...settings };
  const lines = Object.entries(all).map(([name, value]) => `${name} = '${value}'\n`);
  appendFileSync(join(folder, 'postgresql.conf'), lines.join(''));
  await start();

  const password = randomBytes(12).toString('hex');
  const superuser = `host=${folder} port=${port} user=postgres`;
  psql(superuser, `create role complaints login createdb password '${password}'`);
  const url = `postgres://complaints:${password}@127.0.0.1:${port}`;

  return {
    folder,
    /** Without a database's name. */
    url,
    start,
    crash,
    createDatabase: (name: string) => createDatabase(url, name),
    async remove() {
      await crash().catch(() => {});
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Gives its URL. */
export function createDatabase(clusterUrl: string, name: string): string {
  psql(`${clusterUrl}/postgres`, `create database ${name}`);
  return `${clusterUrl}/${name}`;
}
