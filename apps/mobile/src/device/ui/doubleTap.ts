import type { GestureResponderEvent } from 'react-native';

/** A finger that is back this soon, and this near, taps twice. A slow screen stretches the time. */
export const DOUBLE_TAP = { ms: 300, distance: 32, longestLagMs: 700 };

type Tap = {
  x: number;
  y: number;
  at: number;
  /** How long the screen took to answer it. Nobody can aim at what is not yet drawn. */
  lagMs: number;
  /** The control that it pressed, if that one may be pressed again at once. */
  repeats?: string;
};

// One for the whole app, since the second tap lands on whatever the first put under the finger.
let lastTap: Tap | undefined;

/** The event's own time, since a busy phone handles it late. Browsers spell it differently. */
export const timeOf = (event: GestureResponderEvent) =>
  event.nativeEvent.timestamp ?? event.timeStamp;

type Press = Readonly<{
  /** When the finger came down, however long it then stayed. */
  downAt?: number;
  /** Identifies a control that is meant to be tapped several times running. */
  repeats?: string;
}>;

/** Notes a press, and tells whether it is the rest of a double tap. */
export function isSecondTap(
  event: GestureResponderEvent | undefined,
  { downAt, repeats }: Press
): boolean {
  // A keyboard or a screen reader presses at no position.
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) return false;

  const { pageX: x, pageY: y } = event.nativeEvent;
  const at = timeOf(event);
  const second =
    !!lastTap &&
    (downAt ?? at) - lastTap.at < DOUBLE_TAP.ms + lastTap.lagMs &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.distance &&
    !(repeats && repeats === lastTap.repeats);

  const tap: Tap = {
    x,
    y,
    at,
    lagMs: DOUBLE_TAP.longestLagMs,
    repeats: second ? undefined : repeats,
  };
  const handledAt = performance.now();
  requestAnimationFrame(() => (tap.lagMs = Math.min(tap.lagMs, performance.now() - handledAt)));
  lastTap = tap;
  return second;
}
