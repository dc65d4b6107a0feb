import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { citizen, invalid, ok, refusal } from '../../../test-utils/client';
import { rawBytes, storedFiles, tempFolder } from '../../../test-utils/folders';
import { DAYS, MEBIBYTE, pdf, xlsx } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

async function begun(settings = {}) {
  const dataDir = tempFolder();
  const server = await standIn({ DATA_DIR: dataDir, ...settings });
  const owner = await server.signUp();
  const [draft, bytes] = [randomUUID(), pdf(200_000)];
  const { id, send } = owner.inParts(draft, bytes);
  expect(await send(0, 50_000)).toMatchObject({ status: 202, body: { ranges: [[0, 50_000]] } });
  const progress = (who = owner) => who.get(`/attachments/${id}/progress`);
  return { ...server, dataDir, owner, draft, bytes, id, send, progress };
}

test('parts in any order, repeated, overlapping and at once, make the file once', async () => {
  const dataDir = tempFolder();
  const owner = await (await standIn({ DATA_DIR: dataDir })).signUp();
  const size = 200_000;
  const parts = fc
    .array(fc.tuple(fc.nat(size), fc.nat(40_000)), { maxLength: 12 })
    .chain((cuts) => {
      const sorted = [[0, 0], ...cuts].sort(([a], [b]) => a - b);
      const ranges = sorted.map(([start, extra], index) => [
        start,
        (sorted[index + 1]?.[0] ?? size) + extra,
      ]);
      return fc.shuffledSubarray([...ranges, ...ranges], { minLength: 2 * ranges.length });
    });

  await fc.assert(
    fc.asyncProperty(parts, async (ranges) => {
      const bytes = pdf(size);
      const { id, send } = owner.inParts(randomUUID(), bytes);
      const answers = await Promise.all(ranges.map(([start, end]) => send(start, end)));

      const statuses = answers.map(({ status }) => status);
      expect(statuses.filter((status) => status !== 200 && status !== 202)).toEqual([201]);
      expect((await ok(owner.get(`/attachments/${id}`))).equals(bytes)).toBe(true);
      expect(storedFiles(dataDir)).toHaveLength(1);
      await ok(owner.delete(`/attachments/${id}`));
    }),
    { seed: 2027, numRuns: 15 }
  );
});

test('an unfinished upload is no file yet, is unreadable on disk, and outlives a restart', async () => {
  const { owner, draft, bytes, id, dataDir, stop, progress } = await begun();

  for (const method of ['GET', 'HEAD']) {
    expect((await owner.send(method, `/attachments/${id}`)).status).toBe(404);
  }
  expect(await owner.submit({ id: draft, attachmentIds: [id] })).toMatchObject(
    invalid({ attachmentIds: 'invalid' })
  );
  expect(rawBytes(dataDir).includes(bytes.subarray(100, 132))).toBe(false);
  await stop();

  const again = citizen((await standIn({ DATA_DIR: dataDir })).url, owner);
  expect(await ok(progress(again))).toEqual({ ranges: [[0, 50_000]], attachment: null });
  const { status, body } = await again.inParts(draft, bytes, id).send(50_000);
  expect(status).toBe(201);
  expect(await ok(progress(again))).toEqual({ ranges: [[0, 200_000]], attachment: body });
});

test('parts that make the wrong file, or no accepted one, are dropped', async () => {
  const { owner, draft, send, progress, dataDir } = await begun();

  expect(await send(50_000, undefined, { bytes: pdf(150_000) })).toMatchObject(
    refusal(422, 'fileDamaged')
  );
  expect(await owner.inParts(draft, xlsx).send(0)).toMatchObject(refusal(415, 'fileType'));
  expect((await progress()).status).toBe(404);
  expect(storedFiles(dataDir)).toEqual([]);
  expect((await send(0)).status).toBe(201);
});

test('a part that the disk has lost makes the upload start again', async () => {
  const { send, dataDir } = await begun();
  rmSync(join(dataDir, 'files', storedFiles(dataDir)[0]));

  expect(await send(50_000)).toMatchObject(refusal(422, 'fileDamaged'));
  expect((await send(0)).status).toBe(201);
});

test('a part that does not fit is refused by name, and costs nothing that had arrived', async () => {
  const { owner, draft, bytes, id, send, progress, dataDir, signUp } = await begun();
  const stranger = await signUp();

  for (const [fields, expected] of [
    [{ offset: 199_999 }, invalid({ offset: 'invalid' })],
    [{ offset: -1, sha256: 'x' }, invalid({ offset: 'invalid', sha256: 'invalid' })],
    [{ sizeBytes: 300_000 }, invalid({ sizeBytes: 'invalid' })],
    [{ sizeBytes: 10 * MEBIBYTE + 1 }, refusal(413, 'fileTooLarge')],
    [{ sizeBytes: 0 }, refusal(422, 'emptyFile')],
  ]) {
    expect(await send(50_000, 60_000, fields)).toMatchObject(expected);
  }
  expect(await owner.upload(draft, { id, offset: 0 })).toMatchObject(
    invalid({ sizeBytes: 'required', sha256: 'required' })
  );
  for (const answer of [
    await stranger.inParts(draft, bytes, id).send(50_000),
    await stranger.upload(draft, { id }),
    await stranger.delete(`/attachments/${id}`),
    await progress(stranger),
  ]) {
    expect(answer).toMatchObject(refusal(404, 'notFound'));
  }
  expect((await ok(progress())).ranges).toEqual([[0, 50_000]]);
  expect(storedFiles(dataDir)).toHaveLength(1);
});

test('a whole file replaces the parts under its id', async () => {
  const { owner, draft, id, dataDir } = await begun();
  const bytes = pdf();

  expect((await owner.upload(draft, { id, bytes })).status).toBe(201);

  expect(await ok(owner.get(`/attachments/${id}`))).toEqual(bytes);
  expect(storedFiles(dataDir)).toHaveLength(1);
});

test.each([
  ['removed', ({ owner, id }) => ok(owner.delete(`/attachments/${id}`))],
  ['left for 7 days', ({ staff }) => staff.wait(7 * DAYS)],
])('an unfinished upload that is %s leaves nothing', async (_, drop) => {
  const upload = await begun();

  await drop(upload);

  expect((await upload.progress()).status).toBe(404);
  expect(storedFiles(upload.dataDir)).toEqual([]);
});

test('unfinished uploads count toward the 200 MiB, and so do parts that overlap', async () => {
  const { owner, draft, send } = await begun();
  const large = pdf(10 * MEBIBYTE);
  const uploads = Array.from({ length: 19 }, () => owner.inParts(draft, large));
  for (const upload of uploads) await ok(upload.send(0, 10));
  const full = refusal(409, 'storageLimit');

  expect(await owner.inParts(draft, large).send(0, 10)).toMatchObject(full);
  for (const end of [-3, -2]) await ok(uploads[0].send(MEBIBYTE, end));
  expect(await uploads[0].send(MEBIBYTE, -1)).toMatchObject(full);
  expect((await send(50_000)).status).toBe(201);
});

test('transfers do not use up the calls that a message needs', async () => {
  const { owner, id, send, progress } = await begun({ CALLS_PER_MINUTE: '5' });

  for (let start = 50_000; start < 200_000; start += 15_000) {
    await ok(progress());
    await ok(send(start, start + 15_000));
  }
  for (let call = 0; call < 10; call++) {
    await ok(owner.send('GET', `/attachments/${id}`, undefined, { range: 'bytes=0-9' }));
  }

  await ok(owner.get('/changes'));
});
