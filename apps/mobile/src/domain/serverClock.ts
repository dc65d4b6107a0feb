// The time by the server's clock, once a reply has told it: a phone's own may be years out.
import { format } from 'date-fns/format';

/** A `Date` header is cut to the second, and its reply may be slow, but is never early. */
const LATEST_REPLY_MS = 30_000;

/** What the two clocks showed at one moment. */
export type ClockReading = Readonly<{ server: number; phone: number }>;

let known: (ClockReading & { uptime: number }) | null = null;
let onCorrection: ((reading: ClockReading) => void) | undefined;

function setServerTime(server: number): ClockReading {
  const reading = { server, phone: Date.now() };
  known = { ...reading, uptime: performance.now() };
  return reading;
}

/** As `Date.now()`, which it gives until the server's time is known. */
export function serverNow(): number {
  if (!known) return Date.now();
  // The phone's clock can be set back, and its uptime stands still while it sleeps.
  const passed = Math.max(Date.now() - known.phone, performance.now() - known.uptime);
  return known.server + Math.round(passed);
}

/** As YYYY-MM-DD, in the phone's time zone. */
export const serverToday = () => format(serverNow(), 'yyyy-MM-dd');

export function noteServerTime(dateHeader: string | null): void {
  const told = Date.parse(dateHeader ?? '');
  if (Number.isNaN(told)) return;
  const skewBefore = known ? known.server - known.phone : 0;
  const expected = serverNow();
  // Countdowns would jump if every slow reply moved the clock.
  const agrees = told <= expected && expected - told < LATEST_REPLY_MS;
  const reading = setServerTime(agrees ? expected : told);
  const skew = reading.server - reading.phone;
  if (Math.abs(skew - skewBefore) >= LATEST_REPLY_MS) onCorrection?.(reading);
}

/** Carries on from an earlier launch's reading, and has `save` keep each correction for the next. */
export function resumeServerClock(
  saved: ClockReading | null,
  save: (reading: ClockReading) => void
): void {
  onCorrection = save;
  if (known) save({ server: known.server, phone: known.phone });
  else if (saved) setServerTime(saved.server + Math.max(0, Date.now() - saved.phone));
}
