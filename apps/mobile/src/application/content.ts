import { defaultDepartments, defaultSlides } from '@complaints/contracts';
import { create } from 'zustand';

import { keepPublicCopy, readPublicCopies } from '../db/repositories/publicCopies';
import type { PublicCopies } from '../db/repositories/publicCopies';
import { publicApi } from './session/connection';

export const useContent = create<PublicCopies>(() => ({
  departments: defaultDepartments,
  slides: defaultSlides,
  faq: [],
}));

export async function loadContent(): Promise<void> {
  useContent.setState(await readPublicCopies());
}

export async function refreshContent(name: keyof PublicCopies): Promise<void> {
  const { items } = await publicApi[name]();
  useContent.setState({ [name]: items });
  await keepPublicCopy(name, items);
}
