import { sql, type Kysely } from 'kysely';

const statements = `
  create table reviewers (
    id text primary key,
    "tokenHash" text not null unique,
    "sealedName" text not null,
    "departmentId" text,
    "createdAt" text not null,
    "revokedAt" text
  );

  create table audit (
    id text not null,
    at text not null,
    "reviewerId" text,
    action text not null,
    "requestId" text,
    detail text,
    primary key (at, id)
  );
  create index "auditByRequest" on audit ("requestId", at);
  create index "auditByReviewer" on audit ("reviewerId", at) where "reviewerId" is not null;

  create table "reviewerCalls" (
    "requestId" text not null references requests (id) on delete cascade,
    action text not null,
    id text not null,
    primary key ("requestId", action, id)
  );

  alter table requests add column "citizenWroteLast" integer not null default 0;
  update requests set "citizenWroteLast" = 1 where 'citizen' = (
    select "senderRole" from (
      select "senderRole", "sentAt" as at from messages where "requestId" = requests.id
      union all
      select 'department', at from "statusEvents"
        where "requestId" = requests.id and "sealedNote" is not null
    ) as words order by at desc limit 1
  );

  drop index "requestsByStatus";
  create index queue on requests (status, type, "updatedAt", id);
  create index "departmentQueue" on requests ("departmentId", status, type, "updatedAt", id)
    where "departmentId" is not null;
  create index "heldQueue" on requests ("updatedAt", id) where held = 1;
  create index "departmentHeldQueue" on requests ("departmentId", "updatedAt", id) where held = 1;
  create index "repliedQueue" on requests ("updatedAt", id) where "citizenWroteLast" = 1;
  create index "departmentRepliedQueue" on requests ("departmentId", "updatedAt", id)
    where "citizenWroteLast" = 1
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
