import { isOpen, limits, type Service } from '@complaints/contracts';

import { ignoreFailure } from '../../domain/failure';
import { mergeRows, type Rows } from '../../domain/trackedRequests';
import { accountStoreHook, openAccount, type Account } from '../session/openAccount';

/** A screenful, which a longer list stores apart to paint at once. */
const FIRST_ROWS = 8;

export const useTracking = accountStoreHook('tracking');

export const useRequests = () => useTracking(({ requests }) => requests);

export const useRequest = (id: string) =>
  useTracking(({ requests }) => requests.find((request) => request.id === id));

export const findRequest = ({ stores }: Account, id: string) =>
  stores.tracking.getState().requests.find((request) => request.id === id);

export const followRequest = (id: string) => openAccount().socket.follow(id);

export function useOpenLimitReached(service: Service): boolean {
  return useTracking(({ requests }) => {
    const open = requests.filter(({ type, status }) => type === service && isOpen(status));
    return open.length >= limits.openRequestsPerService;
  });
}

/** Shows and stores whatever the server has said. Only the feed gives a cursor, or replaces the copy. */
export async function saveRows(
  { stores, storage }: Account,
  rows: Rows,
  feed?: Readonly<{ cursor: string; replace: boolean }>
): Promise<void> {
  const before = stores.tracking.getState();
  const { cursor = before.cursor, replace = false } = feed ?? {};
  const empty = Object.values(rows).every(({ length }) => length === 0);
  if (empty && cursor === before.cursor && !replace) return;
  const copy = { requests: mergeRows(replace ? [] : before.requests, rows), cursor };
  // After a failed write, the stored cursor still matches the stored rows.
  const saving = storage.changes.save(copy, replace ? undefined : rows).catch(ignoreFailure);
  if (Math.max(before.requests.length, copy.requests.length) > FIRST_ROWS) {
    const top = copy.requests.slice(0, FIRST_ROWS);
    void storage.copies.keep(
      'firstRows',
      top.map((request) => ({ ...request, messages: [], notifications: [] }))
    );
  }
  stores.tracking.setState(copy);
  await saving;
}
