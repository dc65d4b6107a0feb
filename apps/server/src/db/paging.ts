import { limits, type Page } from '@complaints/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

/**
 * One page, newest first. A cursor is the last row's instant and id, so any page costs the same
 * and rows that arrive meanwhile shift nothing.
 */
export async function newestFirst<Tables, From extends keyof Tables, Row extends { id: string }>(
  select: SelectQueryBuilder<Tables, From, Row>,
  table: From & string,
  instantColumn: keyof Row & string,
  before: string | null
): Promise<Page<Row>> {
  const instant = sql.ref(`${table}.${instantColumn}`);
  const id = sql.ref(`${table}.id`);
  const older = before
    ? select.where(sql<boolean>`(${instant}, ${id}) < (${sql.join(before.split('_'))})`)
    : select;
  const rows = await older
    .orderBy(instant, 'desc')
    .orderBy(id, 'desc')
    .limit(limits.pageSize + 1)
    .execute();

  const last = rows.length > limits.pageSize ? rows[limits.pageSize - 1] : undefined;
  return {
    items: rows.slice(0, limits.pageSize),
    next: last ? `${String(last[instantColumn])}_${last.id}` : null,
  };
}
