import { sql, type Kysely } from 'kysely';

const statements = `
  create table "phoneMoves" (
    id text primary key,
    "userId" text not null references users (id) on delete cascade,
    "sealedReason" text not null,
    at text not null
  );
  create index "phoneMovesByUser" on "phoneMoves" ("userId");

  create table "pendingNotices" (
    id text primary key,
    "userId" text not null references users (id) on delete cascade,
    "sealedText" text not null,
    "dueAt" text not null
  )
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
