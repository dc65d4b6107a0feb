import { defaultContent, type ContentName, type PublicContent } from '@complaints/contracts';
import { create } from 'zustand';

import { keepPublicCopy, readPublicCopies } from '../db/repositories/publicCopies';
import { ignoreFailure } from '../domain/failure';
import { serverNow } from '../domain/serverClock';
import { publicApi } from './session/connection';

const FRESH_FOR_MS = 60 * 60 * 1000;

export const useContent = create<PublicContent>(() => defaultContent);

let loading: Promise<void> = Promise.resolve();
const checkedAt: Partial<Record<ContentName, number>> = {};
const checking: Partial<Record<ContentName, Promise<void>>> = {};
/** Departments that requests name, and that the server no longer lists. */
const unlisted = new Set<string>();

export function loadContent(): Promise<void> {
  return (loading = readPublicCopies().then(useContent.setState));
}

async function check(name: ContentName): Promise<void> {
  await loading.catch(ignoreFailure);
  const changed = await publicApi.changedContent(name, useContent.getState()[name]);
  checkedAt[name] = serverNow();
  if (!changed) return;
  useContent.setState({ [name]: changed });
  await keepPublicCopy(name, changed);
}

/** Asks now, for when the server has shown that the phone's copy is wrong. */
export function refreshContent(name: ContentName): Promise<void> {
  return (checking[name] ??= check(name).finally(() => delete checking[name]));
}

/** For content about to be shown. The phone's copy serves meanwhile, and if this fails. */
export async function refreshIfStale(name: ContentName): Promise<void> {
  if (Math.abs(serverNow() - (checkedAt[name] ?? -Infinity)) < FRESH_FOR_MS) return;
  await refreshContent(name).catch(ignoreFailure);
}

/** Makes a call only if one of these is new to the phone, and never rejects. */
export async function learnDepartments(ids: readonly (string | null | undefined)[]): Promise<void> {
  const isNew = (id: string | null | undefined): id is string =>
    !!id && !unlisted.has(id) && !useContent.getState().departments.some((one) => one.id === id);
  if (!ids.some(isNew)) return;
  await refreshContent('departments').then(
    () => ids.filter(isNew).forEach((id) => unlisted.add(id)),
    ignoreFailure
  );
}
