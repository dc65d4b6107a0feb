import { sql, type Kysely } from 'kysely';

const statements = `
  alter table "quotaUses" add column uses integer not null default 1;
  alter table "quotaUses" add column "groupHash" text;
  create index "quotaUsesByGroup" on "quotaUses" ("groupHash") where "groupHash" is not null;

  create table devices (
    "deviceHash" text primary key,
    "userId" text not null references users (id) on delete cascade,
    "signedInAt" text not null
  );
  create index "devicesByUser" on devices ("userId");

  create table "newsTokens" (
    "tokenHash" text primary key,
    "userId" text not null references users (id) on delete cascade,
    "sessionHash" text not null,
    "expiresAt" text not null
  );
  create index "newsTokensByUser" on "newsTokens" ("userId");
  create index "newsTokensByExpiry" on "newsTokens" ("expiresAt");

  create table "endedTokens" ("tokenHash" text primary key, "userId" text, "endedOn" text not null);
  create index "endedTokensByUser" on "endedTokens" ("userId");
  create index "endedTokensByAge" on "endedTokens" ("endedOn")
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
