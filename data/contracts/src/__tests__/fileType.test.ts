import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { fileMimes, fileTypeOf } from '..';

const bytesOf = (text) => Buffer.from(text, 'latin1');

function officeFile(mainType, { main = 'word/document.xml', before = {}, padding = '' } = {}) {
  const types = `<Types>${padding}<Override PartName="/${main}" ContentType="${mainType}.main+xml"/></Types>`;
  return zipSync({ ...before, '[Content_Types].xml': bytesOf(types), [main]: bytesOf('<main/>') });
}

test.each([
  ['a PDF', bytesOf('%PDF-1.7\n'), 'pdf'],
  ['a PDF after a line break', bytesOf('\r\n%PDF-1.4\n'), 'pdf'],
  ['a PDF after a byte order mark', bytesOf('\xef\xbb\xbf \n%PDF-1.4\n'), 'pdf'],
  ['a JPEG', bytesOf('\xff\xd8\xff\xe1'), 'jpg'],
  ['a PNG', bytesOf('\x89PNG\r\n\x1a\n'), 'png'],
  ['a DOCX', officeFile(fileMimes.docx), 'docx'],
  [
    'a DOCX with document2.xml, and a photo before its content types',
    officeFile(fileMimes.docx, {
      main: 'word/document2.xml',
      before: { 'word/media/photo.jpg': [randomBytes(1_600_000), { level: 0 }] },
    }),
    'docx',
  ],
  ['nothing', bytesOf(''), null],
  ['a page that mentions %PDF', bytesOf('<html>\n%PDF-1.7'), null],
  ['a DOCM', officeFile('application/vnd.ms-word.document.macroEnabled'), null],
  [
    'a DOCX that holds macros',
    officeFile(fileMimes.docx, { before: { 'word/vbaProject.bin': bytesOf('macro') } }),
    null,
  ],
  ['a template', officeFile(fileMimes.docx.replace(/document$/, 'template')), null],
  ['a zip of a PDF', zipSync({ 'a.pdf': [bytesOf('%PDF-1.7'), { level: 0 }] }), null],
  ['half a DOCX', officeFile(fileMimes.docx).subarray(0, 200), null],
  ['a zip bomb', officeFile(fileMimes.docx, { padding: ' '.repeat(2_000_000) }), null],
])('%s', (_, bytes, type) => {
  expect(fileTypeOf(bytes)).toBe(type);
});

test('a damaged DOCX gets an answer, never an error', () => {
  const whole = officeFile(fileMimes.docx);
  const change = fc.tuple(fc.integer({ min: 4, max: whole.length - 1 }), fc.nat(255));
  const answers = fc.property(fc.array(change), (changes) => {
    const damaged = whole.slice();
    for (const [offset, byte] of changes) damaged[offset] = byte;
    expect(['docx', null]).toContain(fileTypeOf(damaged));
  });
  fc.assert(answers, { seed: 1, numRuns: 500 });
});
