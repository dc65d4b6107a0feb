import { sql, type Kysely } from 'kysely';

// Released migrations never change: add a new one. This SQL reads the same to PostgreSQL.
const statements = `
  create table facts (name text primary key, value text not null);

  create table users (
    id text primary key,
    "phoneHash" text unique,
    "passwordHash" text not null,
    "sealedProfile" text not null,
    "deletionRequestedAt" text
  );
  create index "usersLeaving" on users ("deletionRequestedAt")
    where "deletionRequestedAt" is not null;

  create table sessions (
    "tokenHash" text primary key,
    "userId" text not null references users (id) on delete cascade,
    "lastUsedAt" text not null
  );
  create index "sessionsByUser" on sessions ("userId");
  create index "sessionsByUse" on sessions ("lastUsedAt");

  create table challenges (
    id text primary key,
    "userId" text references users (id) on delete cascade,
    purpose text not null,
    "sealedDetails" text not null,
    "codeHash" text not null,
    "wrongTries" integer not null,
    "firstSentAt" text not null,
    "sentAt" text not null
  );
  create index "challengesByUser" on challenges ("userId");
  create index "challengesByAge" on challenges ("firstSentAt");

  create table "resetTokens" (
    "tokenHash" text primary key,
    "userId" text not null references users (id) on delete cascade,
    "expiresAt" text not null
  );

  create table "quotaUses" (
    id text primary key,
    "keyHash" text not null,
    "expiresAt" text not null
  );
  create index "quotaUsesByKey" on "quotaUses" ("keyHash", "expiresAt");
  create index "quotaUsesByExpiry" on "quotaUses" ("expiresAt");

  create table "referenceCounters" (year integer primary key, "lastNumber" integer not null);

  create table requests (
    id text primary key,
    "refNo" text not null unique,
    "userId" text not null references users (id),
    type text not null,
    status text not null,
    "departmentId" text,
    "createdAt" text not null,
    "updatedAt" text not null,
    "unreadCount" integer not null,
    "closesAt" text,
    held integer not null,
    "sealedFields" text not null
  );
  create index "requestsByUser" on requests ("userId", type);
  create index "requestsByStatus" on requests (status, "updatedAt", id);
  create index "requestsToClose" on requests ("closesAt") where "closesAt" is not null;

  create table "statusEvents" (
    id text not null,
    "requestId" text not null references requests (id) on delete cascade,
    "fromStatus" text,
    "toStatus" text not null,
    "departmentId" text,
    "sealedNote" text,
    at text not null,
    primary key ("requestId", at)
  );

  create table messages (
    id text primary key,
    "requestId" text not null references requests (id) on delete cascade,
    "senderRole" text not null,
    "sealedBody" text not null,
    "sentAt" text not null,
    "readAt" text
  );
  create index "messagesByRequest" on messages ("requestId", "sentAt", id);

  create table notifications (
    id text not null,
    "userId" text not null references users (id),
    "requestId" text not null,
    kind text not null,
    read integer not null,
    at text not null,
    primary key ("userId", at, id)
  );

  create table attachments (
    id text primary key,
    "userId" text not null references users (id),
    "requestId" text not null,
    "messageId" text,
    position integer,
    "sealedName" text not null,
    mime text not null,
    "sizeBytes" integer not null,
    "storageKey" text not null unique,
    "uploadedAt" text not null
  );
  create index "attachmentsByRequest" on attachments ("requestId");
  create index "attachmentsByUser" on attachments ("userId", position);
  create index "attachmentsUnbound" on attachments ("uploadedAt") where position is null
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
