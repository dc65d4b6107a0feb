import type { Vault } from '../../crypto/vault';
import type { Tables } from '../tables';

type Column<Row> = keyof Row & string;

/** Asks for `Rule` only of a table that has such columns. */
type IfAny<Columns, Rule> = [Columns] extends [never] ? unknown : Rule;

type Sealed<Row> = Extract<keyof Row, `sealed${string}`>;
type Hashed<Row> = Extract<keyof Row, `${string}Hash`>;

/**
 * What a change of DATA_KEY does to a hash: nothing if the key is no part of it; drop the row if
 * it cannot be made again; or make it again, from the row as it is sealed under the new key.
 */
export type HashRule<Row> = 'unkeyed' | 'dropRow' | ((row: Row, vault: Vault) => string | null);

/** All that backup, restore, rekey, the move and erasure need to know of one table. */
export type TableRules<Row> = {
  primaryKey: Column<Row>[];
  /** The column that names the row with which this one is erased; null if it is nobody's. */
  erasedWith: [column: Column<Row>, parent: keyof Tables] | null;
  /** For what opens an account, or would be done twice. */
  droppedByRestore?: true;
  /** For what means nothing without the rows that a `dropRow` hash takes with it. */
  droppedByRekey?: true;
} & IfAny<
  Sealed<Row>,
  { /** The place of each. */ sealed: Record<Sealed<Row>, (row: Row) => string> }
> &
  IfAny<Hashed<Row>, { hashes: Record<Hashed<Row>, HashRule<Row>> }> &
  IfAny<
    Extract<keyof Row, 'storageKey'>,
    { /** Before encryption. */ fileBytes: (row: Row) => number }
  >;

/** A table comes after those that it refers to. */
export type Catalog<Of> = {
  [Table in Exclude<keyof Of, `unlogged.${string}`>]: TableRules<Of[Table]>;
};
