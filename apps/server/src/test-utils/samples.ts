import { randomBytes } from 'node:crypto';

import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

export const MINUTES = 60;
export const HOURS = 60 * MINUTES;
export const DAYS = 24 * HOURS;
export const MEBIBYTE = 1024 * 1024;

export const forms = {
  complaint: {
    subject: 'employee',
    departmentId: 'traffic',
    employee: 'Officer Nabil',
    incidentDate: '2020-03-27',
    incidentPlace: 'Harbour Street',
    description: 'He asked me for money before he would stamp the form.',
  },
  travelBan: {
    fullName: 'Karim Mansour',
    motherName: 'Huda Saleh',
    dateOfBirth: '1990-01-01',
    nationalId: '01020304050',
    passportNumber: 'N00771234',
    countryOfResidence: 'DE',
    reason: 'I would like to visit my mother, who is ill.',
  },
  detainee: {
    fullName: 'سامر الخطيب',
    motherName: 'أمينة درويش',
    dateOfBirth: '1991',
    relationship: 'child',
    detentionDate: '2013-06',
    detentionPlace: null,
    description: 'أُخذ من البيت ليلاً ولم نسمع عنه شيئاً.',
  },
};

/** A PDF by its first bytes, of exactly `size` bytes, which no other call gives again. */
export function pdf(size = 2000) {
  const head = Buffer.from('%PDF-1.7\n');
  return Buffer.concat([head, randomBytes(size - head.length)]);
}

export const jpeg = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

export const png = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64'
);

export const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\0', 'latin1');

const contentTypes = (mainPart) =>
  strToU8(
    `<Types><Override PartName="/main.xml" ContentType="application/vnd.openxmlformats-officedocument.${mainPart}.main+xml"/></Types>`
  );

const office = (mainPart, entry) =>
  Buffer.from(zipSync({ '[Content_Types].xml': contentTypes(mainPart), [entry]: strToU8('<a/>') }));

export const docx = office('wordprocessingml.document', 'word/document.xml');
export const xlsx = office('spreadsheetml.sheet', 'xl/workbook.xml');
export const plainZip = Buffer.from(zipSync({ 'notes.txt': strToU8('hello') }));

/** As some word processors write it: sizes after each entry, and the content types last. */
export function streamedDocx(pictureBytes) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const entries = {
    'word/document.xml': strToU8('<a/>'),
    'word/media/image1.jpg': randomBytes(pictureBytes),
    '[Content_Types].xml': contentTypes('wordprocessingml.document'),
  };
  for (const [name, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(name, { level: 0 });
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}
