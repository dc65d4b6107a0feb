import { sql, type Kysely } from 'kysely';

const statements = `
  alter table users add column "textAlerts" integer;
  alter table users add column "nextAlertAt" text;

  create table "pendingAlerts" (
    "userId" text not null references users (id) on delete cascade,
    "requestId" text not null,
    at text not null,
    "dueAt" text not null,
    kind text not null,
    primary key ("userId", "requestId", at)
  );
  create index "pendingAlertsByTime" on "pendingAlerts" ("dueAt");

  create table "smsOutcomes" (id text primary key, outcome text not null, at text not null);
  create index "smsOutcomesByTime" on "smsOutcomes" (at);

  create table "decoySends" (id text primary key, uses text not null, at text not null)
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
