import type { GestureResponderEvent } from 'react-native';

/** Two taps this close in time and place are one gesture. A slow screen stretches the time. */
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

/**
 * Notes a press, and tells whether it is the rest of a double tap. `repeats` identifies a control
 * that is meant to be tapped several times running.
 */
export function isSecondTap(event?: GestureResponderEvent, repeats?: string): boolean {
  // A keyboard or a screen reader presses at no position.
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) return false;

  // The event's own time, since a busy phone handles it late. Browsers spell it differently.
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  const second =
    !!lastTap &&
    at - lastTap.at < DOUBLE_TAP.ms + lastTap.lagMs &&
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
