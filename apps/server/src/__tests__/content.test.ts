import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { ok } from '../test-utils/client';
import { tempFolder } from '../test-utils/folders';
import { standIn } from '../test-utils/servers';

const customs = { id: 'customs', nameAr: 'الجمارك', nameEn: 'Customs' };
const ministry = { nameAr: 'وزارة الداخلية', nameEn: 'Ministry of the Interior' };
const noContact = { phone: null, email: null, website: null };

function serverWith(name, content) {
  const CONTENT_DIR = tempFolder();
  const bytes = Buffer.isBuffer(content) ? content : JSON.stringify(content);
  writeFileSync(join(CONTENT_DIR, `${name}.json`), bytes);
  return standIn({ CONTENT_DIR });
}

test('the built-in content is in both languages, and invents no contact', async () => {
  const { nobody } = await standIn();
  const [authority, faq, slides] = await Promise.all(
    ['/authority', '/faq', '/tutorials'].map((path) => ok(nobody.get(path)))
  );
  expect(authority).toMatchObject(noContact);
  expect(faq.items.length).toBeGreaterThanOrEqual(12);
  expect(slides.items.length).toBeGreaterThanOrEqual(3);
  for (const [key, text] of [authority, ...faq.items, ...slides.items].flatMap(Object.entries)) {
    if (/(Ar|En)$/.test(key)) expect(/\p{Script=Arabic}/u.test(text)).toBe(key.endsWith('Ar'));
  }
});

test.each(['authority', 'departments', 'faq', 'tutorials'])(
  '/%s is tagged with the hash of its body, and not sent to a caller that has it',
  async (name) => {
    const { url } = await standIn();
    const first = await fetch(`${url}/${name}`);
    const hash = createHash('sha256')
      .update(await first.text())
      .digest('hex');
    expect(first.headers.get('etag')).toBe(`W/"${hash}"`);
    expect(first.headers.get('cache-control')).toBe('no-cache');

    const askWith = (tag) => fetch(`${url}/${name}`, { headers: { 'if-none-match': tag } });
    const again = await askWith(`W/"${hash}"`);
    expect([again.status, await again.text()]).toEqual([304, '']);
    expect((await askWith('W/"older"')).status).toBe(200);
  }
);

test('a file in CONTENT_DIR replaces its list, also for what a complaint may name', async () => {
  const { nobody, signUp } = await serverWith('departments', [{ ...customs, room: 'private' }]);
  expect(await ok(nobody.get('/departments'))).toEqual({ items: [customs] });
  expect((await (await signUp()).submit()).body.fields).toEqual({ departmentId: 'invalid' });
});

test('a file is read as people type and save it', async () => {
  const typed = { ...ministry, nameEn: ` ${ministry.nameEn} `, phone: '١٣٤', email: '' };
  const saved = `\ufeff${JSON.stringify(typed, null, 2).replaceAll('\n', '\r\n')}`;
  const { nobody } = await serverWith('authority', Buffer.from(saved));
  expect(await ok(nobody.get('/authority'))).toEqual({ ...ministry, ...noContact, phone: '134' });
});

test.each([
  ['departments', 'entry 2: nameAr is empty', [customs, { id: 'a', nameAr: '', nameEn: 'A' }]],
  ['departments', 'entry 1: nameEn is empty', [{ ...customs, nameEn: ' \u200f' }]],
  ['departments', 'entry 1: nameAr is missing', [{ id: 'customs' }]],
  ['departments', 'entry 1: id must be text', [{ ...customs, id: 7 }]],
  ['departments', 'two entries have the id "customs"', [customs, customs]],
  ['departments', 'expected a list of one entry or more', []],
  ['departments', 'not valid for encoding utf-8', Buffer.from('[{"nameAr":"\xc7\xe1"}]', 'latin1')],
  ['faq', 'entry 1: expected an object', [null]],
  ['authority', 'nameEn is empty', { ...ministry, nameEn: '' }],
  ['authority', 'webiste is none of', { ...ministry, webiste: 'https://example.org' }],
  [
    'authority',
    'website must be an address that starts with https',
    { ...ministry, website: 'example.org' },
  ],
])('%s.json is refused at the start: %s', async (name, cause, content) => {
  await expect(serverWith(name, content)).rejects.toThrow(
    new RegExp(`${name}.json is not usable: .*${cause}`)
  );
});
