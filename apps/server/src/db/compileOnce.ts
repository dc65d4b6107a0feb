import { InsertQueryNode, UpdateQueryNode, type Compilable, type CompiledQuery } from 'kysely';

import type { HintedQuery } from './engines/engine';
import type { Db } from './store';
import type { Tables } from './tables';

class Blank {
  constructor(readonly name: string | symbol) {}
}

const blanks = new Proxy({}, { get: (_, name) => new Blank(name) });

function withHints<Row>(compiled: CompiledQuery<Row>): HintedQuery<Row> {
  const { query } = compiled;
  const isWrite = InsertQueryNode.is(query) || UpdateQueryNode.is(query);
  return { ...compiled, isBrief: true, givesNothing: isWrite && !query.returning };
}

/**
 * For the brief queries on every call's path, where building the SQL costs more than running it.
 * `build` runs once, on blanks, so it may only place its values, never look at them.
 */
export function compileOnce<Values extends object, Row>(
  build: (query: Db['query'], values: Values) => Compilable<Row>
) {
  const byEngine: Partial<Record<Db['engine'], CompiledQuery<Row>>> = {};
  return async ({ query, engine }: Db, values: Values): Promise<Row[]> => {
    const compiled = (byEngine[engine] ??= withHints(build(query, blanks as Values).compile()));
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Blank ? values[parameter.name as keyof Values] : parameter
    );
    return (await query.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

/** The same, for inserting whole rows. */
export function compileInsert<Table extends keyof Tables>(table: Table) {
  let insert: ((db: Db, row: Tables[Table]) => Promise<unknown>) | undefined;
  return (db: Db, row: Tables[Table]) => {
    insert ??= compileOnce((query, values: Tables[Table]) => {
      const columns = Object.keys(row) as (keyof typeof row)[];
      const blankRow = Object.fromEntries(columns.map((column) => [column, values[column]]));
      return query.insertInto(table).values(blankRow as never);
    });
    return insert(db, row);
  };
}
