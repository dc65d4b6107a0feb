import type { HostInstance } from 'react-native';

const SPOKEN_FOR_MS = 5000;

// Made at load: a screen reader speaks only changes to a region that it already knows.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

export function announce(text: string): void {
  const line = document.createElement('div');
  line.textContent = text;
  region.append(line);
  setTimeout(() => line.remove(), SPOKEN_FOR_MS);
}

export function moveFocusTo(view: HostInstance | null): void {
  if (!(view instanceof HTMLElement)) return;
  // Makes a plain View focusable without adding it to the tab order.
  if (view.tabIndex < 0) view.tabIndex = -1;
  view.focus();
}

/** @expo/ui's sheet is a dialog that takes neither a name nor the focus. */
export function nameDialog(content: HTMLElement | null, name: string): void {
  const dialog = content?.closest<HTMLElement>('[role=dialog]');
  if (!dialog || dialog.ariaLabel === name) return;
  dialog.ariaLabel = name;
  dialog.focus();
}
