import { randomUUID } from 'node:crypto';

import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';

import { ok, refusal } from '../../test-utils/client';
import { rawBytes } from '../../test-utils/folders';
import { forms } from '../../test-utils/samples';
import { realServer, standIn } from '../../test-utils/servers';

/** The copy as a reader's program finds it: each piece of text, and where it stands. */
async function readCopy(owner, id) {
  const { body, headers } = await owner.get(`/requests/${id}/copy`);
  const pdf = await getDocumentProxy(new Uint8Array(body));
  const pieces = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    for (const { str, transform, width, hasEOL } of items) {
      pieces.push({
        text: hasEOL ? `${str} ` : str,
        page,
        left: transform[4],
        y: transform[5],
        width,
      });
    }
  }
  const text = pieces
    .map((piece) => piece.text)
    .join('')
    .replace(/\s+/g, ' ');
  return { bytes: body.length, headers, pages: pdf.numPages, pieces, text };
}

async function answered(server, { locale = 'en', type, fields = {}, note = 'The ban is lifted.' }) {
  const { signUp, staff } = server;
  const owner = await signUp({ locale, fullName: 'Ayşe Erdoğan', nationalId: '99887766554' });
  const id = randomUUID();
  const file = await ok(owner.upload(id, { fileName: 'passport.pdf' }));
  const body = { id, type, fields: { ...forms[type], ...fields }, attachmentIds: [file.id] };
  const { refNo } = await ok(owner.submit(body));
  await ok(staff.assign(id));
  const letter = await ok(staff.upload(id, { fileName: 'decision.pdf' }));
  await ok(staff.move(id, 'resolved', note, { attachmentIds: [letter.id] }));
  return { owner, id, refNo };
}

test('the copy holds the whole case, is small, and leaves nothing on the disk', async () => {
  const server = await realServer();
  const reason = 'Иванов and Ελένη wrote <b>hi</b> =1+1 😢 to me.';
  const { owner, id, refNo } = await answered(server, { type: 'travelBan', fields: { reason } });
  await ok(server.staff.move(id, 'closed', null));

  const { text, bytes, headers } = await readCopy(owner, id);

  const { nameEn } = await ok(server.nobody.get('/authority'));
  const applicant = ['Ayşe Erdoğan', '99887766554', owner.user.phone];
  const answers = ['Karim Mansour', '1 January 1990', 'Germany', reason, 'passport.pdf'];
  const outcome = [
    'Under review: Police',
    'Official answer: Resolved',
    'The ban is lifted.',
    'decision.pdf',
  ];
  for (const part of [nameEn, refNo, ...applicant, ...answers, ...outcome])
    expect(text).toContain(part);
  expect(bytes).toBeLessThan(100_000);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain(`${refNo}.pdf`);
  expect(rawBytes(server.settings.DATA_DIR).includes('%PDF')).toBe(false);
});

test('a request with no answer yet claims none', async () => {
  const owner = await (await standIn()).signUp();
  const { text, pages } = await readCopy(owner, (await ok(owner.submit())).id);
  expect(text).toContain('Not yet assigned');
  expect(text).not.toMatch(/answer/i);
  expect(pages).toBe(1);
});

test.each([
  ['en', 'Answered', /resolved/i],
  ['ar', 'صدر', /المعالجة/],
])("a detainee's answer gets no word of success (%s)", async (locale, neutral, success) => {
  const { owner, id } = await answered(await standIn(), { locale, type: 'detainee', note: '…' });
  const { text } = await readCopy(owner, id);
  expect(text).toContain(neutral);
  expect(text).not.toMatch(success);
});

test('long text runs over pages, whole and inside the margins', async () => {
  const numbers = Array.from({ length: 250 }, (_, n) => String(1000 + n));
  const note = numbers.map((number) => `كلمة ${number}`).join('\n');
  const fields = { description: `${'W'.repeat(1000)} ${'س'.repeat(1000)}` };
  const { owner, id } = await answered(await standIn(), {
    locale: 'ar',
    type: 'detainee',
    fields,
    note,
  });

  const { text, pages, pieces } = await readCopy(owner, id);

  expect(pages).toBeGreaterThan(5);
  expect(text.match(/(?<![\d-])1[012]\d\d(?!\d)/g)).toEqual(numbers);
  expect(text.match(/W{2,}/g).join('')).toHaveLength(1000);
  const outside = ({ left, width, y }) => left < 53 || left + width > 543 || y < 30 || y > 790;
  expect(pieces.filter((piece) => piece.text.trim() && outside(piece))).toEqual([]);
});

test('copies have a small allowance of their own', async () => {
  const { owner, id } = await (await standIn({ CALLS_PER_MINUTE: '10' })).underReview();
  await ok(owner.get(`/requests/${id}/copy`));
  expect(await owner.get(`/requests/${id}/copy`)).toMatchObject(refusal(429, 'rateLimited'));
  await ok(owner.get(`/requests/${id}`));
});
