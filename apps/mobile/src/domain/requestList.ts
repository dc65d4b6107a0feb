import type { RequestSummary } from '@complaints/contracts';

function summaryOf(request: RequestSummary): RequestSummary {
  const { id, refNo, type, status, departmentId, createdAt, updatedAt, unreadCount } = request;
  return { id, refNo, type, status, departmentId, createdAt, updatedAt, unreadCount };
}

/**
 * Replies and live events arrive in any order, so an older version never replaces a newer.
 * With no news it gives `known` itself, so that nothing is drawn or stored again.
 */
export function mergeRequests(
  known: readonly RequestSummary[],
  arrived: readonly RequestSummary[]
): readonly RequestSummary[] {
  let changed = false;
  const byId = new Map(known.map((request) => [request.id, request]));
  for (const request of arrived) {
    const old = byId.get(request.id);
    const isNews =
      !old ||
      request.updatedAt > old.updatedAt ||
      // Between two updates, the unread count can only fall.
      (request.updatedAt === old.updatedAt && request.unreadCount < old.unreadCount);
    if (isNews) byId.set(request.id, summaryOf(request));
    changed ||= isNews;
  }
  if (!changed) return known;
  return [...byId.values()].sort((a, b) => newestFirst(a.updatedAt, b.updatedAt));
}

export function newestFirst(a: string, b: string): number {
  return Number(a < b) - Number(a > b);
}
