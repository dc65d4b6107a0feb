import { kindOfFile, nameForKind } from '../fileKinds';
import { searchOver } from '../search';
import { isolateNumbers, readsRightToLeft } from '../textDirection';

test.each([
  ['اداره الاحوال', 'إدارة الأحوال المدنية'],
  ['المُرور', 'إدارة المرور'],
  ['COTE', 'Côte d’Ivoire'],
  ['٩٦٣', 'Syria +963'],
])('searching for %s finds %s', (query, found) => {
  const items = ['إدارة الأحوال المدنية', 'إدارة المرور', 'Côte d’Ivoire', 'Syria +963'];
  expect(searchOver(items, (item) => item)(query)).toEqual([found]);
});

test.each(['+963 944 567 890', 'R-2027-000123'])('%s keeps its order in Arabic', (number) => {
  expect(isolateNumbers(`الرقم ${number} لطفا`)).toBe(`الرقم \u2066${number}\u2069 لطفا`);
});

test('a text reads in the direction of its first letter', () => {
  expect(['12 مرحبا hi', '(Hello) مرحبا', '123'].map(readsRightToLeft)).toEqual([
    true,
    false,
    null,
  ]);
});

test.each([
  ['جواز السفر (١).PDF', 'pdf', 'جواز السفر (١).PDF'],
  ['IMG_1.HEIC', 'jpg', 'IMG_1.jpg'],
  ['scan', 'pdf', 'scan.pdf'],
])('the file %s, sent as %s, is named %s', (name, kind, sent) => {
  expect(nameForKind(name, kind)).toBe(sent);
});

test.each([
  ['%PDF-1.7', 'pdf'],
  ['\xff\xd8\xff\xe0', 'jpg'],
  ['\0\0\0\x18ftypheic', 'heic'],
  ['PK\x03\x04 word/document.xml', 'docx'],
  ['PK\x03\x04 xl/workbook.xml', null],
  ['', null],
])('the bytes %j are of the kind %s', (start, kind) => {
  expect(kindOfFile(Buffer.from(start, 'latin1'))).toBe(kind);
});
