import { apiFor } from '../api';
import { exchange } from '../exchange';

const caller = { onReach: () => {} };
const silence = () => new Promise<never>(() => {});

beforeEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1:1';
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('an unanswered call fails at 15 seconds, and is aborted', async () => {
  const send = jest.spyOn(globalThis, 'fetch').mockImplementation(silence);
  const failed = jest.fn();
  apiFor(caller).changes(null).catch(failed);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls).toMatchObject([[{ code: 'timeout' }]]);
  expect(send.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a slow transfer goes on until 15 seconds after its last progress', async () => {
  const failed = jest.fn();
  exchange(caller, ({ onLife }) => {
    for (const moment of [10_000, 20_000]) setTimeout(() => onLife(), moment);
    return silence();
  }).catch(failed);

  await jest.advanceTimersByTimeAsync(34_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls).toMatchObject([[{ code: 'timeout' }]]);
});
