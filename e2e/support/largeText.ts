import { expect } from '@playwright/test';

import type { Citizen } from './citizen';

/** Runs in the page: doubles all text as it appears, as a phone's text size would. */
function doubleText() {
  const double = () => {
    for (const text of document.querySelectorAll<HTMLElement>('body *:not([data-doubled])')) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      if (!fontFamily.includes('Plex') || text.closest('[data-doubled]')) continue;
      text.dataset.doubled = '';
      text.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      text.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  };
  double();
  new MutationObserver(double).observe(document, { childList: true, subtree: true });
}

/** Runs in the page: the texts that leave the screen or spill out of their own box. */
function spillingTexts() {
  return [...document.querySelectorAll('[data-doubled]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const spills =
        text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8;
      return left < -1 || right > innerWidth + 1 || spills;
    })
    .map((text) => text.textContent);
}

/** Runs in the page: the references that run over more than one line. */
function splitReferences() {
  return [...document.querySelectorAll('[data-doubled]')].flatMap(({ firstChild: text }) => {
    const reference = text instanceof Text && /R-\d{4}-\d+/.exec(text.data);
    if (!reference) return [];
    const range = new Range();
    range.setStart(text, reference.index);
    range.setEnd(text, reference.index + reference[0].length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 ? text.data : [];
  });
}

/** Doubles text from now on, also after a reload. Each `citizen.check` then looks for clipping. */
export async function enlargeText(citizen: Citizen) {
  const { page } = citizen;
  await page.addInitScript(doubleText);
  await page.evaluate(doubleText);
  const audit = citizen.check.bind(citizen);
  citizen.audited = true;
  citizen.check = async (screen) => {
    expect.soft(await page.evaluate(spillingTexts), screen).toEqual([]);
    expect.soft(await page.evaluate(splitReferences), screen).toEqual([]);
    await audit(`large-${screen}`);
  };
}
