import { pdf } from './support/files';
import { fileRequest } from './support/filing';
import { expect, test } from './support/test';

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
  new MutationObserver(double).observe(document.body, { childList: true, subtree: true });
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

test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

for (const language of ['ar', 'en'] as const) {
  test(`nothing clips at 320 wide with text doubled, in ${language}`, async ({
    citizen,
    context,
    page,
    reviewer,
  }) => {
    test.slow();
    await citizen.register(language);
    await page.evaluate(doubleText);
    await expect(page.getByRole('heading').first()).toHaveCSS('font-size', '48px');
    const audit = citizen.check.bind(citizen);
    citizen.audited = true;
    citizen.check = async (screen) => {
      expect.soft(await page.evaluate(spillingTexts), screen).toEqual([]);
      await audit(`large-${screen}`);
    };

    const reference = await fileRequest(citizen, 'complaint', [pdf('جواز السفر (١).PDF')]);
    await citizen.check('detail');

    const { app, chat, tracking } = citizen.words;
    await reviewer.assign(reference, 'traffic');
    await reviewer.move(reference, 'needsInfo', citizen.either('أي مكتب؟', 'Which office?'));
    await citizen.press(tracking.reply);
    await citizen.press(chat.attach);
    await context.setOffline(true);
    await citizen.sees(app.offline);
    await expect(citizen.button(chat.send)).toBeInViewport({ ratio: 1 });
    await citizen.check('crowded-chat');
    await citizen.press(chat.attach);
    await page.route('**/messages*', (route) =>
      route.fulfill({ status: 500, json: { code: 'internal' } })
    );
    await context.setOffline(false);
    await expect(citizen.button(chat.behind)).toBeInViewport({ ratio: 1 });
    await expect(citizen.button(chat.send)).toBeInViewport({ ratio: 1 });
    await citizen.check('chat-behind');
    await citizen.goBack();
    await citizen.goBack();
    for (const tab of ['Requests', 'New', 'Notifications', 'Help', 'Account'] as const) {
      await citizen.openTab(tab);
      await citizen.check(tab);
    }
  });
}
