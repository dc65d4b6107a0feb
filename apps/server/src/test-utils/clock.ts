import { onTestFinished, vi } from 'vitest';

import { realServer } from './servers';

// A real server has no /admin/clock, so these take over the clock of the process that it runs in.

function takeOverClock() {
  if (vi.isFakeTimers()) return;
  vi.useFakeTimers({
    toFake: ['Date', 'setInterval', 'clearInterval'],
    shouldClearNativeTimers: true,
  });
  onTestFinished(() => void vi.useRealTimers());
}

export function moveClock(seconds) {
  takeOverClock();
  vi.setSystemTime(Date.now() + seconds * 1000);
}

/** Starts a server, lets its jobs fall due once, and stops it when they are done. */
export async function serveForAMinute(settings, gateway) {
  takeOverClock();
  const { stop } = await realServer(settings, gateway);
  vi.advanceTimersByTime(60_000);
  await stop();
}
