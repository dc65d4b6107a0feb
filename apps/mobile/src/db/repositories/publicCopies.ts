import type { Department, FaqItem, Slide } from '@complaints/contracts';

import { connection } from '../connection';

export type PublicCopies = { departments: Department[]; slides: Slide[]; faq: FaqItem[] };

export async function readPublicCopies(): Promise<Partial<PublicCopies>> {
  const database = await connection();
  const rows = await database.getAllAsync<{ name: string; json: string }>(
    'SELECT name, json FROM public_copies'
  );
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

export async function keepPublicCopy<Name extends keyof PublicCopies>(
  name: Name,
  items: PublicCopies[Name]
): Promise<void> {
  const database = await connection();
  await database.runAsync('INSERT OR REPLACE INTO public_copies VALUES (?, ?)', [
    name,
    JSON.stringify(items),
  ]);
}
