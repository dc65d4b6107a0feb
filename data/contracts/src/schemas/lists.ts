import { Type, type TSchema } from '@sinclair/typebox';

import { nullable, optional, text } from './inputs';

export type List<Item> = { items: Item[] };
export function listOf<Item extends TSchema>(item: Item) {
  return Type.Object({ items: Type.Array(item) });
}

/** Newest first; continue with `?before=<next>` until `next` is null. */
export type Page<Item> = { items: Item[]; next: string | null };
export function pageOf<Item extends TSchema>(item: Item) {
  return Type.Object({ items: Type.Array(item), next: nullable(text) });
}

/** The `next` of the page before. */
export const pageCursor = optional(Type.String({ pattern: '^[0-9TZ:.-]{24}_[0-9a-f-]{36}$' }));

export const PageQuery = Type.Object({ before: pageCursor });
