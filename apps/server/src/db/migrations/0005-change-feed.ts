import { randomBytes } from 'node:crypto';

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table changes (
      "userId" text not null references users (id) on delete cascade,
      number integer not null,
      tag text not null,
      "requestId" text not null,
      at text not null,
      "isReadMark" integer not null,
      primary key ("userId", number)
    )
  `.execute(db);

  await sql`
    insert into changes
    select
      "userId", row_number() over (partition by "userId" order by at, "requestId"),
      ${sql.lit(randomBytes(4).toString('hex'))}, "requestId", at, 0
    from (
      select "requestId", at from "statusEvents" union select "requestId", "sentAt" from messages
    ) as updates
    join requests on requests.id = "requestId"
  `.execute(db);
}
