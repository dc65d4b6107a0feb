import type { ContentName, PublicContent } from '@complaints/contracts';

import { connection } from '../connection';

const rowNames: Record<ContentName, string> = {
  authority: 'authority',
  departments: 'departments',
  faq: 'faq',
  tutorials: 'slides',
};

export async function readPublicCopies(): Promise<Partial<PublicContent>> {
  const database = await connection();
  const rows = await database.getAllAsync<{ name: string; json: string }>(
    'SELECT name, json FROM public_copies'
  );
  return Object.fromEntries(
    Object.entries(rowNames).flatMap(([name, rowName]) =>
      rows.filter((row) => row.name === rowName).map(({ json }) => [name, JSON.parse(json)])
    )
  );
}

export async function keepPublicCopy<Name extends ContentName>(
  name: Name,
  content: PublicContent[Name]
): Promise<void> {
  const database = await connection();
  await database.runAsync('INSERT OR REPLACE INTO public_copies VALUES (?, ?)', [
    rowNames[name],
    JSON.stringify(content),
  ]);
}
