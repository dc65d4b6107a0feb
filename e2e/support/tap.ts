import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP } from '../../apps/mobile/src/device/ui/doubleTap';

const lastTaps = new WeakMap<Page, { x: number; y: number }>();

/** Scrolls to a control, waits for it to stand still, and gives its middle. */
export async function aimAt(control: Locator) {
  await control.hover();
  const box = await control.boundingBox();
  return box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : { x: NaN, y: NaN };
}

/** Taps as a person does, who looks before tapping the same spot again. Sooner is a double tap. */
export async function tap(control: Locator) {
  const page = control.page();
  const spot = await aimAt(control);
  const last = lastTaps.get(page);
  if (last && Math.hypot(spot.x - last.x, spot.y - last.y) < 2 * DOUBLE_TAP.distance) {
    await page.waitForTimeout(DOUBLE_TAP.ms);
  }
  lastTaps.set(page, spot);
  await control.click();
}
