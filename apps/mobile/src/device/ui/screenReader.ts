import { AccessibilityInfo, type HostInstance } from 'react-native';

export function announce(text: string): void {
  // Unless queued, VoiceOver cuts one announcement off with the next.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

export function moveFocusTo(view: HostInstance | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** A phone's own sheet announces itself. */
export function nameDialog(_content: HostInstance | null, _name: string): void {}
