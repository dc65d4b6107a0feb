import { randomUUID } from 'node:crypto';

import { fileMimes } from '@complaints/contracts';
import contentDisposition from 'content-disposition';
import { expect, test } from 'vitest';

import { invalid, ok, refusal } from '../../../test-utils/client';
import { storedFiles, tempFolder } from '../../../test-utils/folders';
import * as samples from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

const { DAYS, MEBIBYTE, pdf } = samples;

async function uploader() {
  const dataDir = tempFolder();
  const server = await standIn({ DATA_DIR: dataDir });
  return { ...server, dataDir, owner: await server.signUp(), draft: randomUUID() };
}

test.each([
  ['a PDF of exactly 10 MiB', 'pdf', pdf(10 * MEBIBYTE)],
  ['a JPEG', 'jpg', samples.jpeg],
  ['a PNG', 'png', samples.png],
  ['a DOCX', 'docx', samples.docx],
  ['a DOCX whose content types follow a large picture', 'docx', samples.streamedDocx(5 * MEBIBYTE)],
])('%s is known by its bytes and comes back the same', async (_, kind, bytes) => {
  const { owner, draft } = await uploader();
  const id = randomUUID();

  const sent = await owner.upload(draft, { id, fileName: 'misleading.exe', bytes });
  const back = await owner.get(`/attachments/${id}`);

  expect(sent.status).toBe(201);
  expect(sent.body).toEqual({
    id,
    requestId: draft,
    messageId: null,
    fileName: 'misleading.exe',
    mime: fileMimes[kind],
    sizeBytes: bytes.length,
  });
  expect(back.body.equals(bytes)).toBe(true);
  expect(back.headers.get('content-type')).toBe(fileMimes[kind]);
});

test('a refused file says why and leaves nothing on disk', async () => {
  const { owner, draft, dataDir } = await uploader();
  const upload = (bytes, rest?) => owner.upload(draft, { bytes, ...rest });

  for (const size of [10 * MEBIBYTE + 1, 12 * MEBIBYTE]) {
    expect(await upload(pdf(size))).toMatchObject(refusal(413, 'fileTooLarge'));
  }
  for (const bytes of [samples.heic, samples.xlsx, samples.plainZip, 'PK\x03\x04', '<html>']) {
    expect(await upload(bytes, { fileName: 'a.jpg' })).toMatchObject(refusal(415, 'fileType'));
  }
  expect(await upload('')).toMatchObject(refusal(422, 'emptyFile'));
  expect(await upload(pdf(), { id: 'x', fileName: 'ج'.repeat(256) })).toMatchObject(
    invalid({ id: 'invalid', fileName: 'tooLong' })
  );
  const form = new FormData();
  form.set('id', randomUUID());
  expect(await owner.send('POST', `/requests/${draft}/attachments`, form)).toMatchObject(
    invalid({ fileName: 'required', file: 'required' })
  );
  expect(await owner.upload('not-an-id')).toMatchObject(refusal(404, 'notFound'));
  expect(storedFiles(dataDir)).toEqual([]);
});

test.each(['جواز السفر (١).PDF', 'é"; x=1\nSet-Cookie: a=b.pdf', "'; -- %41 😀.pdf"])(
  'a file named %j is downloaded under that name',
  async (fileName) => {
    const { owner, draft } = await uploader();
    const file = await ok(owner.upload(draft, { fileName }));

    const { headers } = await owner.get(`/attachments/${file.id}`);

    expect(file.fileName).toBe(fileName);
    expect(contentDisposition.parse(headers.get('content-disposition'))).toEqual({
      type: 'attachment',
      parameters: { filename: fileName },
    });
  }
);

test('a repeated file id keeps the first file, whatever the repeat holds', async () => {
  const { owner, draft, dataDir, signUp } = await uploader();
  const same = { id: randomUUID(), bytes: pdf() };

  const race = await Promise.all([1, 2, 3, 4].map(() => owner.upload(draft, same)));
  const late = await owner.upload(draft, { ...same, fileName: '', bytes: pdf(11 * MEBIBYTE) });

  expect(race.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
  expect(late).toMatchObject({ status: 200, body: race[0].body });
  expect(await (await signUp()).upload(randomUUID(), same)).toMatchObject(refusal(404, 'notFound'));
  expect(storedFiles(dataDir)).toHaveLength(1);
});

test("a submission binds only its owner's unbound files, uploaded under its id", async () => {
  const { owner, draft, signUp, staff } = await uploader();
  const [first, second, spare] = await Promise.all([1, 2, 3].map(() => ok(owner.upload(draft))));
  const elsewhere = await ok(owner.upload(randomUUID()));
  const planted = await ok((await signUp()).upload(draft));

  for (const id of [elsewhere.id, planted.id, randomUUID(), first.id]) {
    expect(await owner.submit({ id: draft, attachmentIds: [first.id, id] })).toMatchObject(
      invalid({ attachmentIds: 'invalid' })
    );
  }
  const request = await ok(owner.submit({ id: draft, attachmentIds: [second.id, first.id] }));

  expect(request.attachments).toEqual([second, first]);
  expect(await ok(owner.get(`/requests/${draft}`))).toEqual(request);
  expect((await staff.get(`/admin/attachments/${first.id}`)).status).toBe(200);
  expect(await staff.get(`/admin/attachments/${spare.id}`)).toMatchObject(refusal(404, 'notFound'));
  await ok(staff.assign(draft));
  expect(await (await owner.connect()).say(draft, '', { attachmentIds: [first.id] })).toEqual({
    error: { code: 'validation', fields: { attachmentIds: 'invalid' } },
  });
});

test('an unbound file can be removed, and is erased after 7 days; a bound one stays', async () => {
  const { owner, draft, dataDir, staff } = await uploader();
  const [bound, removed, left] = await Promise.all([1, 2, 3].map(() => ok(owner.upload(draft))));
  await ok(owner.submit({ id: draft, attachmentIds: [bound.id] }));
  const statusOf = async (file) => (await owner.get(`/attachments/${file.id}`)).status;

  expect(await owner.delete(`/attachments/${bound.id}`)).toMatchObject(
    refusal(409, 'attachmentInUse')
  );
  expect((await owner.delete(`/attachments/${removed.id}`)).status).toBe(204);
  await staff.wait(7 * DAYS - 60);
  expect(await Promise.all([bound, removed, left].map(statusOf))).toEqual([200, 404, 200]);
  await staff.wait(60);
  expect(await Promise.all([bound, left].map(statusOf))).toEqual([200, 404]);
  expect(storedFiles(dataDir)).toHaveLength(1);
});

test('a request holds 100 files, also when they race', async () => {
  const { owner, draft, dataDir } = await uploader();

  const answers = await Promise.all(Array.from({ length: 103 }, () => owner.upload(draft)));

  const refused = answers.filter(({ status }) => status !== 201);
  expect(refused).toMatchObject(Array(3).fill(refusal(409, 'storageLimit')));
  expect(storedFiles(dataDir)).toHaveLength(100);
});

test('a user holds 200 MiB unbound, and binding makes room', async () => {
  const { owner, draft } = await uploader();
  const bytes = pdf(10 * MEBIBYTE);
  let file;
  for (let count = 0; count < 20; count++) file = await ok(owner.upload(draft, { bytes }));

  expect(await owner.upload(randomUUID())).toMatchObject(refusal(409, 'storageLimit'));
  await ok(owner.submit({ id: draft, attachmentIds: [file.id] }));
  expect((await owner.upload(randomUUID())).status).toBe(201);
});

test('a body that is cut short, or is no form, is refused and not stored', async () => {
  const { owner, draft, dataDir } = await uploader();
  const part = (name, value) =>
    `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`;
  const start = part('id', randomUUID()) + part('fileName', 'a.pdf') + part('file', '%PDF-1.7 ..');
  const send = (body, type = 'multipart/form-data; boundary=b') =>
    owner.send('POST', `/requests/${draft}/attachments`, body, { 'content-type': type });

  for (const answer of [
    await send(start),
    await send(`${start}${part('file', '%PDF')}--b--`),
    await send(`${start}--b--`, 'multipart/form-data'),
    await send('{}', 'application/json'),
  ]) {
    expect(answer).toMatchObject(refusal(400, 'badRequest'));
  }
  expect(storedFiles(dataDir)).toEqual([]);
  expect((await send(`${start}--b--`)).status).toBe(201);
});
