import { limits, type Page } from '@complaints/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

// A cursor is the last row's instant and id, so any page costs the same and rows that arrive
// meanwhile shift nothing.

/** A page's rows, newest first, and one more to tell whether another page follows. */
export function nextRows<Tables, From extends keyof Tables, Row>(
  select: SelectQueryBuilder<Tables, From, Row>,
  table: From & string,
  instantColumn: string,
  before: string | null = null
) {
  const instant = sql.ref(`${table}.${instantColumn}`);
  const id = sql.ref(`${table}.id`);
  const older = before
    ? select.where(sql<boolean>`(${instant}, ${id}) < (${sql.join(before.split('_'))})`)
    : select;
  return older
    .orderBy(instant, 'desc')
    .orderBy(id, 'desc')
    .limit(sql.lit(limits.pageSize + 1));
}

export function toPage<Row extends { id: string }>(
  rows: Row[],
  instantColumn: keyof Row
): Page<Row> {
  const last = rows.length > limits.pageSize ? rows[limits.pageSize - 1] : undefined;
  return {
    items: rows.slice(0, limits.pageSize),
    next: last ? `${String(last[instantColumn])}_${last.id}` : null,
  };
}

export async function newestFirst<Tables, From extends keyof Tables, Row extends { id: string }>(
  select: SelectQueryBuilder<Tables, From, Row>,
  table: From & string,
  instantColumn: keyof Row & string,
  before: string | null
): Promise<Page<Row>> {
  return toPage(await nextRows(select, table, instantColumn, before).execute(), instantColumn);
}
