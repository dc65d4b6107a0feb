import { Failure } from '../failure';
import { overlappingTries } from '../overlappingTries';

function tracked() {
  const reports = [];
  return { reports, track: overlappingTries((failure) => reports.push(failure?.code ?? 'worked')) };
}

test('a stuck try that fails after a later one has worked is not reported', async () => {
  const { reports, track } = tracked();
  let giveUp;
  const stuck = track(new Promise((_, reject) => (giveUp = reject)));
  await track(Promise.resolve());
  giveUp(new Failure('timeout'));
  await stuck;
  await track(Promise.reject(new Failure('internal')));
  expect(reports).toEqual(['worked', 'internal']);
});

test('a try that logout cancelled is not reported to the next account', async () => {
  const { reports, track } = tracked();
  await track(Promise.reject(new Failure('cancelled')));
  expect(reports).toEqual([]);
});
