import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createVault } from '../../../crypto/vault';
import { ok, refusal } from '../../../test-utils/client';
import { storedFiles } from '../../../test-utils/folders';
import { pdf } from '../../../test-utils/samples';
import { realServer } from '../../../test-utils/servers';

const SIZE = 300_000;

async function storedFile(release = 'this release') {
  const { signUp, settings, logLines, app } = await realServer();
  const owner = await signUp();
  const bytes = pdf(SIZE);
  const { id } = await ok(owner.upload(randomUUID(), { bytes }));
  const [storageKey] = storedFiles(settings.DATA_DIR);
  const path = join(settings.DATA_DIR, 'files', storageKey);
  if (release === '0.1.0') {
    const vault = createVault(Buffer.from(settings.DATA_KEY, 'base64'));
    const { nonce, cipher } = vault.encrypter(`file ${storageKey}`);
    const encrypted = [nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()];
    writeFileSync(path, Buffer.concat(encrypted));
  }
  return {
    app,
    bytes,
    path,
    download: (range?, method = 'GET') =>
      owner.send(method, `/attachments/${id}`, undefined, range ? { range } : {}),
    logged: () => logLines.filter((line) => line.includes(storageKey)),
    alterAt(position) {
      const stored = readFileSync(path);
      stored[position] ^= 1;
      writeFileSync(path, stored);
    },
  };
}

const outcomeOf = (pending) =>
  pending.then(
    ({ status }) => status,
    () => 'cut off'
  );

describe.each(['this release', '0.1.0'])('a file stored by %s', (release) => {
  test('gives any range of its bytes', async () => {
    const { bytes, download } = await storedFile(release);
    const position = fc.oneof(fc.nat(SIZE - 1), fc.constantFrom(0, 65_535, 65_536, SIZE - 1));

    await fc.assert(
      fc.asyncProperty(position, position, async (a, b) => {
        const [first, last] = [Math.min(a, b), Math.max(a, b)];
        const { status, body, headers } = await download(`bytes=${first}-${last}`);
        expect(status).toBe(206);
        expect(headers.get('content-range')).toBe(`bytes ${first}-${last}/${SIZE}`);
        expect(body.equals(bytes.subarray(first, last + 1))).toBe(true);
      }),
      { seed: 2027, numRuns: 40 }
    );
    expect((await download()).body.equals(bytes)).toBe(true);
  });

  test('never gives altered bytes as a whole answer, and each failure is logged once', async () => {
    const { download, alterAt, logged } = await storedFile(release);
    alterAt(100_000);
    const ranges = [undefined, 'bytes=99000-', 'bytes=0-101000', 'bytes=99000-101000'];

    for (const range of ranges) {
      expect([500, 'cut off']).toContain(await outcomeOf(download(range)));
    }

    expect(logged()).toEqual(ranges.map(() => expect.stringContaining('altered')));
  });
});

test.each(['this release', '0.1.0'])(
  'ranges of a file from %s are read without the rest',
  async (release) => {
    const { bytes, download, alterAt } = await storedFile(release);
    await download('bytes=0-9');
    alterAt(100);

    expect((await download('bytes=70000-')).body.equals(bytes.subarray(70_000))).toBe(true);
  }
);

test('a file that is short or missing is a logged failure', async () => {
  const { path, download, logged } = await storedFile();

  truncateSync(path, 2 * (65_536 + 28));
  expect(await download()).toMatchObject(refusal(500, 'internal'));
  rmSync(path);
  expect(await download('bytes=5-')).toMatchObject(refusal(500, 'internal'));

  expect(logged()).toEqual(['wrong length', 'missing'].map((why) => expect.stringContaining(why)));
});

test('odd ranges are answered as HTTP says', async () => {
  const { download } = await storedFile();

  for (const [range, status, length] of [
    ['bytes=-10', 206, 10],
    ['bytes=-999999', 206, SIZE],
    ['bytes=299990-999999', 206, 10],
    ['bytes=0-1,5-6', 200, SIZE],
    ['lines=1-2', 200, SIZE],
    ['bytes=x', 200, SIZE],
  ]) {
    const answer = await download(range);
    expect([range, answer.status, answer.body.length]).toEqual([range, status, length]);
  }
  const beyond = await download(`bytes=${SIZE}-`);
  expect(beyond).toMatchObject(refusal(416, 'badRange'));
  expect(beyond.headers.get('content-range')).toBe(`bytes */${SIZE}`);
  expect((await download(undefined, 'HEAD')).headers.get('content-length')).toBe(String(SIZE));
});

test('a download may be silent for as long as 10 MB takes at 10 KB/s, and no other call may', async () => {
  const { app, download } = await storedFile();
  const allowed = [];
  app.server.prependListener('request', ({ socket }, response) =>
    response.prependListener('finish', () => allowed.push(socket.timeout > 1_050_000))
  );

  await download();
  await download(undefined, 'HEAD');

  expect(allowed).toEqual([true, false]);
});
