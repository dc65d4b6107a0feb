export const statuses = [
  'submitted',
  'underReview',
  'needsInfo',
  'resolved',
  'rejected',
  'closed',
] as const;
export type Status = (typeof statuses)[number];

const nextStatuses: Record<Status, readonly Status[]> = {
  submitted: ['underReview'],
  underReview: ['needsInfo', 'resolved', 'rejected'],
  needsInfo: ['underReview'],
  resolved: ['closed'],
  rejected: ['closed'],
  closed: [],
};

/** These count towards the limit of open requests. */
export const openStatuses: readonly Status[] = ['submitted', 'underReview', 'needsInfo'];

/** The note on a move to one of these is the authority's answer. */
export const decidedStatuses: readonly Status[] = ['resolved', 'rejected'];

export function canMove(from: Status, to: Status): boolean {
  return nextStatuses[from].includes(to);
}

export function isOpen(status: Status): boolean {
  return openStatuses.includes(status);
}

/** A question or a decision says nothing without its words. */
export function needsNote(status: Status): boolean {
  return status === 'needsInfo' || decidedStatuses.includes(status);
}

export type ChatBlock = 'chatClosed' | 'chatUnassigned';

/** Why nobody can write in this request's chat, or null when they can. */
export function chatBlock(request: {
  status: Status;
  departmentId: string | null;
}): ChatBlock | null {
  if (request.status === 'closed') return 'chatClosed';
  return request.departmentId === null ? 'chatUnassigned' : null;
}
