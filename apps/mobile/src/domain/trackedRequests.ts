import type { Message, Notification, NotificationKind, RequestDetail } from '@complaints/contracts';

/** A notification without its titles, which the request's reference gives. */
export type Update = Omit<Notification, 'titleAr' | 'titleEn'>;

type Request = Omit<RequestDetail, 'unreadCount'>;

/** All that the server holds of one request. Its lists are oldest first. */
export type TrackedRequest = Request &
  Readonly<{ messages: readonly Message[]; notifications: readonly Update[] }>;

/** Rows as the server last gave them, by the feed or in answer to a call. */
export type Rows = Readonly<{
  requests?: readonly Request[];
  messages?: readonly Message[];
  notifications?: readonly Update[];
}>;

export function oldestFirst<Item>(timeOf: (item: Item) => string) {
  return (a: Item, b: Item) => Number(timeOf(a) > timeOf(b)) - Number(timeOf(a) < timeOf(b));
}

function byRequest<Item extends { requestId: string }>(items: readonly Item[] = []) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.requestId);
    if (group) group.push(item);
    else groups.set(item.requestId, [item]);
  }
  return groups;
}

/** Being read is the only change to such a row, and is never undone. */
function mergeById<Item extends { id: string }>(
  known: readonly Item[],
  arrived: readonly Item[] | undefined,
  { timeOf, isRead }: { timeOf(item: Item): string; isRead(item: Item): boolean }
) {
  if (!arrived) return known;
  const byId = new Map(known.map((item) => [item.id, item]));
  for (const item of arrived) {
    const old = byId.get(item.id);
    if (!old || !isRead(old)) byId.set(item.id, item);
  }
  return [...byId.values()].sort(oldestFirst(timeOf));
}

/** Merges rows by id, in whatever order they come, and gives the requests newest update first. */
export function mergeRows(known: readonly TrackedRequest[], rows: Rows): TrackedRequest[] {
  const byId = new Map(known.map((request) => [request.id, request]));
  for (const request of rows.requests ?? []) {
    const { updatedAt = '', messages = [], notifications = [] } = byId.get(request.id) ?? {};
    if (request.updatedAt >= updatedAt)
      byId.set(request.id, { ...request, messages, notifications });
  }

  const [messages, notifications] = [byRequest(rows.messages), byRequest(rows.notifications)];
  for (const [id, request] of byId) {
    if (!messages.has(id) && !notifications.has(id)) continue;
    byId.set(id, {
      ...request,
      messages: mergeById(request.messages, messages.get(id), {
        timeOf: ({ sentAt }) => sentAt,
        isRead: ({ readAt }) => !!readAt,
      }),
      notifications: mergeById(request.notifications, notifications.get(id), {
        timeOf: ({ at }) => at,
        isRead: ({ read }) => read,
      }),
    });
  }
  return [...byId.values()].sort(oldestFirst(({ updatedAt }) => updatedAt)).reverse();
}

export function toRows(tracked: readonly TrackedRequest[]): Rows {
  return {
    requests: tracked.map(({ messages, notifications, ...request }) => request),
    messages: tracked.flatMap(({ messages }) => messages),
    notifications: tracked.flatMap(({ notifications }) => notifications),
  };
}

export function unreadOf(request: TrackedRequest | undefined, kind?: NotificationKind): Update[] {
  return (request?.notifications ?? []).filter(
    (update) => !update.read && (!kind || update.kind === kind)
  );
}
