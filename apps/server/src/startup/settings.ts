import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';

import { KEY_BYTES } from '../crypto/vault';
import { isPostgresUrl } from '../db/engines/postgres';
import { IN_MEMORY } from '../db/engines/sqlite';
import { callerAddress } from '../http/callerAddress';
import type { Tls } from '../http/httpServer';

export type Environment = Record<string, string | undefined>;

export const ADMIN_TOKEN_LENGTH = 32;

function demand(condition: unknown): asserts condition {
  if (!condition) throw new Error('Unusable setting');
}

function wholeNumber(lowest: number, highest = Number.MAX_SAFE_INTEGER) {
  return (text: string) => {
    demand(/^\d+$/.test(text) && Number(text) >= lowest && Number(text) <= highest);
    return Number(text);
  };
}

const asGiven = (text: string) => text;
const fileAt = (path: string) => readFileSync(path);

function dataKey(text: string) {
  demand(/^[\w+/-]{43}=?$/.test(text));
  return Buffer.from(text, 'base64');
}

function postgresUrl(text: string) {
  demand(isPostgresUrl(text) && URL.canParse(text));
  return text;
}

/** Each setting: what it must be, and how it is read. A reader throws on what it cannot use. */
const definitions = {
  HOST: ['the address to listen on', asGiven],
  PORT: ['a port from 0 to 65535', wholeNumber(0, 65535)],
  DATA_DIR: ['the folder for the database and files', asGiven],
  DATABASE_URL: [
    'a URL such as postgres://user:password@host/database, to use PostgreSQL',
    postgresUrl,
  ],
  LEDGER_DIR: [
    'a folder for the ledger of deletions and holds, best on another disk',
    (path: string) => resolve(path),
  ],
  CONTENT_DIR: [
    'a folder with authority.json, departments.json, faq.json or tutorials.json',
    asGiven,
  ],
  ADMIN_TOKEN: [`the reviewer's secret, ${ADMIN_TOKEN_LENGTH} characters or more`, asGiven],
  DATA_KEY: [
    `${KEY_BYTES} random bytes in base64, as from \`openssl rand -base64 ${KEY_BYTES}\``,
    dataKey,
  ],
  NEW_DATA_KEY: [`for rekey, another ${KEY_BYTES} random bytes in base64`, dataKey],
  NEW_DATABASE_URL: ['for rekey on PostgreSQL, the URL of an empty database', postgresUrl],
  SMS_URL: [
    'a Kannel sendsms URL, with its username and password in the query',
    (text: string) => {
      const { protocol, username } = new URL(text);
      demand(/^https?:$/.test(protocol) && !username);
      return text;
    },
  ],
  TLS_CERT: ['a readable PEM certificate file', fileAt],
  TLS_KEY: ['a readable PEM key file', fileAt],
  TRUST_PROXY: [
    'the address of the proxy that ends TLS; several are separated by commas',
    (text: string) => {
      const proxies = text.split(',').map((proxy) => proxy.trim());
      callerAddress(proxies);
      return proxies;
    },
  ],
  SMS_PER_HOUR: ['the most texts to send in an hour, 1 or more', wholeNumber(1)],
  CALLS_PER_MINUTE: [
    'the most calls a minute from one session or address, 1 or more',
    wholeNumber(1),
  ],
  TIME_ZONE: [
    'a time zone name such as Europe/Berlin',
    (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  ],
} as const;

type Name = keyof typeof definitions;
type ValueOf<Of extends Name> = ReturnType<(typeof definitions)[Of][1]>;

export function describeSettings(): string {
  const lines = Object.entries(definitions).map(([name, [what]]) => `  ${name.padEnd(18)}${what}`);
  return lines.join('\n');
}

export type SettingsReader = ReturnType<typeof settingsReader>;

/** Gathers every problem, so that one run names them all. It never repeats a value. */
export function settingsReader(environment: Environment) {
  const problems: string[] = [];
  const complain = (name: Name, fault: string) =>
    void problems.push(`${name} ${fault}: it must be ${definitions[name][0]}.`);

  function optional<Of extends Name>(name: Of): ValueOf<Of> | undefined {
    const text = environment[name];
    try {
      return text ? (definitions[name][1](text) as ValueOf<Of>) : undefined;
    } catch {
      return complain(name, 'is not usable');
    }
  }

  /** What this gives is only there once `finish` has passed. */
  function required<Of extends Name>(name: Of): ValueOf<Of> {
    if (!environment[name]) complain(name, 'is missing');
    return optional(name)!;
  }

  return {
    optional,
    required,
    complain,
    report: (problem: string) => void problems.push(problem),
    has: (name: Name) => Boolean(environment[name]),
    finish<Settings>(settings: Settings): Settings {
      if (problems.length > 0) throw new Error(problems.join('\n'));
      return settings;
    },
  };
}

export function readTimeZone(read: SettingsReader): string {
  return read.optional('TIME_ZONE') ?? 'UTC';
}

/** Where lasting data is. */
export function readPlaces(read: SettingsReader) {
  const dataDir = read.required('DATA_DIR');
  if (dataDir === IN_MEMORY) read.complain('DATA_DIR', 'would keep nothing');
  return {
    dataDir,
    databaseUrl: read.optional('DATABASE_URL'),
    ledgerDir: read.optional('LEDGER_DIR'),
  };
}

function readTls(read: SettingsReader): Tls | undefined {
  if (!read.has('TLS_CERT') && !read.has('TLS_KEY')) return undefined;
  const tls = { cert: read.required('TLS_CERT'), key: read.required('TLS_KEY') };
  try {
    createSecureContext(tls);
  } catch {
    read.report('TLS_CERT and TLS_KEY must be a PEM certificate and its own key.');
  }
  return tls;
}

/** What the stand-in and the real server read alike. */
export function readCommonSettings(read: SettingsReader) {
  return {
    host: read.optional('HOST') ?? '127.0.0.1',
    port: read.optional('PORT') ?? 4000,
    contentDir: read.optional('CONTENT_DIR'),
    tls: readTls(read),
    proxies: read.optional('TRUST_PROXY') ?? [],
    smsPerHour: read.optional('SMS_PER_HOUR') ?? 100_000,
    callsPerMinute: read.optional('CALLS_PER_MINUTE') ?? 600,
    timeZone: readTimeZone(read),
  };
}
