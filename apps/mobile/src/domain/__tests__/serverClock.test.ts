const HOUR = 3_600_000;
const SERVER_TIME = Date.parse('2027-01-07T10:00:00Z');
const IN_2015 = Date.parse('2015-01-01T00:00:00Z');

const header = (time) => new Date(time).toUTCString();

function launch(saved = null) {
  jest.resetModules();
  const clock = { ...require('../serverClock'), saves: [] };
  clock.resumeServerClock(saved, (reading) => clock.saves.push(reading));
  return clock;
}

beforeEach(() => jest.useFakeTimers({ now: IN_2015 }));
afterEach(() => jest.useRealTimers());

test("the phone's clock serves only until a reply tells the time", () => {
  const { noteServerTime, serverNow } = launch();
  noteServerTime(null);
  expect(serverNow()).toBe(IN_2015);
  noteServerTime(header(SERVER_TIME));
  jest.advanceTimersByTime(5000);
  expect(serverNow()).toBe(SERVER_TIME + 5000);
});

test('time goes on when the clock is set back, and while the phone sleeps', () => {
  const { noteServerTime, serverNow } = launch();
  noteServerTime(header(SERVER_TIME));
  jest.setSystemTime(IN_2015 - HOUR);
  jest.advanceTimersByTime(2000);
  expect(serverNow()).toBe(SERVER_TIME + 2000);

  jest.setSystemTime(IN_2015 + HOUR);
  expect(serverNow()).toBe(SERVER_TIME + HOUR);
});

test('a slow reply does not turn the time back, and a right clock stores nothing', () => {
  jest.setSystemTime(SERVER_TIME);
  const { noteServerTime, serverNow, saves } = launch();
  noteServerTime(header(SERVER_TIME - 10_000));
  expect(serverNow()).toBe(SERVER_TIME);
  expect(saves).toEqual([]);
});

test('the next launch knows the time before any reply', () => {
  const first = launch();
  first.noteServerTime(header(SERVER_TIME));
  jest.advanceTimersByTime(HOUR);
  expect(launch(first.saves.at(-1)).serverNow()).toBe(SERVER_TIME + HOUR);
});
