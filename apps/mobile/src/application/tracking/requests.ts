import {
  isOpen,
  limits,
  type NotificationKind,
  type RequestDetail,
  type RequestSummary,
  type Service,
  type StatusChange,
} from '@complaints/contracts';

import { mergeRequests } from '../../domain/requestList';
import { noteNotificationsRead } from './notifications';
import { accountIfOpen, accountStore, openAccount } from '../session/openAccount';

export const useRequests = accountStore({
  items: [] as readonly RequestSummary[],
  syncedAt: null as string | null,
  details: {} as Record<string, RequestDetail | undefined>,
});

export const useRequest = (id: string) => useRequests(({ details }) => details[id]);

export function useOpenLimitReached(service: Service): boolean {
  return useRequests(({ items }) => {
    const open = items.filter(({ type, status }) => type === service && isOpen(status));
    return open.length >= limits.openRequestsPerService;
  });
}

function keepList(items: readonly RequestSummary[], syncedAt = useRequests.getState().syncedAt) {
  useRequests.setState({ items, syncedAt });
  void openAccount().copies.keep('requests', { items, syncedAt });
}

function noteSummary(request: RequestSummary): void {
  const { items } = useRequests.getState();
  const merged = mergeRequests(items, [request]);
  if (merged !== items) keepList(merged);
}

function showDetail(detail: RequestDetail): boolean {
  const { details } = useRequests.getState();
  if ((details[detail.id]?.updatedAt ?? '') > detail.updatedAt) return false;
  useRequests.setState({ details: { ...details, [detail.id]: detail } });
  return true;
}

export function noteDetail(detail: RequestDetail): void {
  noteSummary(detail);
  if (showDetail(detail)) void openAccount().copies.keep(`request/${detail.id}`, detail);
}

export function noteStatusChange({ request, event }: StatusChange): void {
  const detail = useRequests.getState().details[request.id];
  if (!detail || detail.events.some(({ id }) => id === event.id)) noteSummary(request);
  else noteDetail({ ...detail, ...request, events: [...detail.events, event] });
}

export async function refreshRequests(): Promise<void> {
  const knownBefore = new Set(useRequests.getState().items.map(({ id }) => id));
  const { items } = await openAccount().api.requests();
  const listed = new Set(items.map(({ id }) => id));
  // One filed while the list was on its way is not in it yet.
  const kept = useRequests
    .getState()
    .items.filter(({ id }) => listed.has(id) || !knownBefore.has(id));
  keepList(mergeRequests(kept, items), new Date().toISOString());
}

export async function refreshRequest(id: string): Promise<void> {
  noteDetail(await openAccount().api.request(id));
}

async function showStoredDetail(id: string): Promise<void> {
  const account = openAccount();
  if (useRequests.getState().details[id]) return;
  const stored = await account.copies.read(`request/${id}`).catch(() => null);
  if (stored && account === accountIfOpen()) showDetail(stored);
}

export async function hasLatestDetail({ id, updatedAt }: RequestSummary): Promise<boolean> {
  await showStoredDetail(id);
  return (useRequests.getState().details[id]?.updatedAt ?? '') >= updatedAt;
}

/** Paints the stored copy while the latest is on its way. */
export async function openRequest(id: string): Promise<void> {
  const stored = showStoredDetail(id);
  await refreshRequest(id).finally(() => stored);
}

export async function markRead(id: string, kind: NotificationKind, upTo: string): Promise<void> {
  noteSummary(await openAccount().api.markRead(id, { kind, upTo }));
  noteNotificationsRead(id, kind, upTo);
}
