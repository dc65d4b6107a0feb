import { sql, type Kysely } from 'kysely';

const statements = `
  alter table attachments add column "eventId" text;
  alter table attachments add column "byStaff" integer not null default 0;

  create table uploads (
    id text primary key,
    "userId" text not null references users (id) on delete cascade,
    "byStaff" integer not null,
    "requestId" text not null,
    "sizeBytes" integer not null,
    "storedBytes" integer not null,
    ranges text not null,
    "uploadedAt" text not null
  );
  create index "uploadsByUser" on uploads ("userId");
  create index "uploadsByAge" on uploads ("uploadedAt");

  create table "uploadParts" (
    "uploadId" text not null references uploads (id) on delete cascade,
    start integer not null,
    "sizeBytes" integer not null,
    "storageKey" text primary key
  );
  create index "uploadPartsByUpload" on "uploadParts" ("uploadId", start)
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
