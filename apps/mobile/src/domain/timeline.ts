import {
  decidedStatuses,
  type RequestDetail,
  type Status,
  type StatusEvent,
} from '@complaints/contracts';

export type StepToCome = 'review' | 'answer' | 'closing';

export const stepsToCome: Record<Status, readonly StepToCome[]> = {
  submitted: ['review', 'answer'],
  underReview: ['answer'],
  needsInfo: ['answer'],
  resolved: ['closing'],
  rejected: ['closing'],
  closed: [],
};

export type StepName = Status | 'assigned' | 'reassigned' | 'resumed';

export function nameOfStep({ fromStatus, toStatus }: StatusEvent): StepName {
  if (fromStatus === toStatus) return 'reassigned';
  if (toStatus !== 'underReview') return toStatus;
  return fromStatus === 'submitted' ? 'assigned' : 'resumed';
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
