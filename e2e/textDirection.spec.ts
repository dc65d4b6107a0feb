import type { Citizen } from './support/citizen';
import { continueTo, fillForm, startForm, submit } from './support/filing';
import { expect, test } from './support/test';

// Each with the side that it starts on, and some of its words as they stand from left to right.
const paragraphs = [
  ['رقمي ٠٩٤٤ ٥٦٧ ٨٩٠', 'right', ['٠٩٤٤', '٥٦٧', '٨٩٠', 'رقمي']],
  ['My other number is ٠٩٣٣-١٢٣-٤٥٦', 'left', ['My', '٠٩٣٣', '١٢٣', '٤٥٦']],
  ['اتصل على +963 944 567 890 صباحًا', 'right', ['صباحًا', '+', '963', '944', '890', 'اتصل']],
  [
    '30 days are allowed for an appeal. Call +963 944 567 890.',
    'left',
    ['30', 'days', 'Call', '+', '963', '890'],
  ],
  ['PDF الجواز مرفق، هل وصل؟', 'right', ['وصل', 'الجواز', 'PDF']],
  ['الجواز N1234567 والطلب R-2026-000123', 'right', ['R', '2026', '000123', 'N', '1234567']],
  ['هاتفي ٠١٥١/٢٣٤ - ٥٦٧٨٩', 'right', ['٠١٥١', '٢٣٤', '٥٦٧٨٩', 'هاتفي']],
  ['دفعت 75 000 يوم 2026-11-24 10:30', 'right', ['10', '30', '2026', '24', '75', '000', 'دفعت']],
  ['راجع https://example.org/complaints/appeal اليوم', 'right', ['اليوم', 'https', 'راجع']],
] as const;

const TEXT = paragraphs.map(([text]) => text).join('\n');

/** Runs in the page: where a paragraph and some of its words are drawn, on the screen in front. */
function measure([paragraph, words]: readonly [string, readonly string[]]) {
  const unmarked = (text: string) => text.replace(/\p{Bidi_Control}/gu, '');
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const holder = node.parentElement!;
    const line = node.data.split('\n').find((each) => unmarked(each) === paragraph);
    if (!line || !holder.checkVisibility() || holder.closest('[aria-hidden="true"], [aria-live]')) {
      continue;
    }
    const boxOf = (part: string) => {
      const range = new Range();
      range.setStart(node, node.data.indexOf(line) + line.indexOf(part));
      range.setEnd(node, range.startOffset + part.length);
      return range.getBoundingClientRect();
    };
    const [drawn, room] = [boxOf(line), holder.getBoundingClientRect()];
    return {
      side: drawn.left - room.left < room.right - drawn.right ? 'left' : 'right',
      fillsLine: room.width - drawn.width < 2,
      order: [...words].sort((a, b) => boxOf(a).left - boxOf(b).left),
    };
  }
}

async function expectEachInItsDirection({ page }: Citizen) {
  for (const [text, side, order] of paragraphs) {
    const seen = await (await page.waitForFunction(measure, [text, order] as const)).jsonValue();
    expect(seen?.order, text).toEqual(order);
    if (!seen?.fillsLine) expect(seen?.side, text).toBe(side);
  }
}

// Wide enough for each paragraph to stay on one line.
test.use({ viewport: { width: 640, height: 900 } });

for (const language of ['ar', 'en'] as const) {
  test(`mixed text reads right in the review, a note and the chat, in ${language}`, async ({
    citizen,
    reviewer,
  }) => {
    await citizen.register(language);
    const { chat, field, tracking } = citizen.words;
    await startForm(citizen, 'detainee');
    await fillForm.detainee(citizen);
    await citizen.type(field.detainee.description, TEXT);
    await continueTo(citizen, 'attachments');
    await continueTo(citizen, 'review');
    await expectEachInItsDirection(citizen);

    await citizen.press(`${citizen.words.filing.change}: ${field.detainee.description}`);
    await citizen.type(field.detainee.description, 'Taken at a checkpoint.');
    await citizen.press(citizen.words.filing.backToReview);
    const reference = await submit(citizen);
    await reviewer.assign(reference, 'prisons');
    await reviewer.move(reference, 'resolved', TEXT);
    await expectEachInItsDirection(citizen);

    await citizen.press(tracking.openChat);
    await expect(citizen.box(chat.message)).toBeVisible();
    await reviewer.write(reference, TEXT);
    await expectEachInItsDirection(citizen);
  });
}
