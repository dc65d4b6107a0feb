import { expect, test } from 'vitest';

import { canMove, chatBlock, isOpen, statuses } from '../status';

test('these are all the moves', () => {
  const moves = statuses.flatMap((from) =>
    statuses.filter((to) => canMove(from, to)).map((to) => `${from} > ${to}`)
  );
  expect(moves).toEqual([
    'submitted > underReview',
    'underReview > needsInfo',
    'underReview > resolved',
    'underReview > rejected',
    'needsInfo > underReview',
    'resolved > closed',
    'rejected > closed',
  ]);
});

test('a request is open until it is decided', () => {
  expect(statuses.filter(isOpen)).toEqual(['submitted', 'underReview', 'needsInfo']);
});

test('chat needs a department, and ends at closing', () => {
  expect(chatBlock({ status: 'submitted', departmentId: null })).toBe('chatUnassigned');
  expect(chatBlock({ status: 'resolved', departmentId: 'traffic' })).toBeNull();
  expect(chatBlock({ status: 'closed', departmentId: 'traffic' })).toBe('chatClosed');
});
