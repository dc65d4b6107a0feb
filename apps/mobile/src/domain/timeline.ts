import {
  decidedStatuses,
  limits,
  statuses,
  type RequestDetail,
  type Status,
  type StatusEvent,
} from '@complaints/contracts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A newer server may send a status that this app does not know. */
export const knownStatus = (status: Status) => (statuses.includes(status) ? status : 'unknown');

export const stepsToCome: Partial<Record<Status, ('review' | 'answer' | 'closing')[]>> = {
  submitted: ['review', 'answer'],
  underReview: ['answer'],
  needsInfo: ['answer'],
  resolved: ['closing'],
  rejected: ['closing'],
};

export function nameOfStep({ fromStatus, toStatus }: StatusEvent) {
  if (fromStatus === toStatus) return 'reassigned';
  if (fromStatus === 'submitted' && toStatus === 'underReview') return 'assigned';
  return knownStatus(toStatus);
}

/** The event whose note matters now: the answer, also once closed, or the open question. */
export function leadingEvent({
  status,
  events,
}: Pick<RequestDetail, 'status' | 'events'>): StatusEvent | undefined {
  const wanted = status === 'needsInfo' ? [status] : decidedStatuses;
  // A reassignment repeats the status without the question.
  return events.filter((event) => wanted.includes(event.toStatus) && event.note).at(-1);
}

/** "Closed" alone would hide that there is an answer, so the decision goes before it. */
export function shownStatuses(request: Pick<RequestDetail, 'status' | 'events'>): Status[] {
  const decision = request.status === 'closed' && leadingEvent(request)?.toStatus;
  return decision ? [decision, request.status] : [request.status];
}

export const autoCloseTime = (answer: StatusEvent) =>
  new Date(Date.parse(answer.at) + limits.autoCloseDays * DAY_MS);
