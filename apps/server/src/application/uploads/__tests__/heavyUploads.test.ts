import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { expect, test, vi } from 'vitest';

import { ok, refusal } from '../../../test-utils/client';
import { storedFiles } from '../../../test-utils/folders';
import { serverProcess } from '../../../test-utils/processes';
import { MEBIBYTE } from '../../../test-utils/samples';
import { realSettings, smsGateway } from '../../../test-utils/servers';
import { beginUpload } from '../../../test-utils/slowUpload';

const canMeasure = existsSync('/proc/self/status');
const filler = Buffer.alloc(MEBIBYTE - 1, 'x');
const mebibytes = (count) => Readable.from(Array(count).fill(filler));

async function measuredServer() {
  const gateway = await smsGateway();
  const settings = realSettings(gateway);
  const server = await serverProcess('serve', settings, { gateway });
  const status = () => readFileSync(`/proc/${server.child.pid}/status`, 'utf8');
  return {
    ...server,
    owner: await server.signUp(),
    files: () => storedFiles(settings.DATA_DIR),
    peakMegabytes: () => (Number(/VmHWM:\s*(\d+)/.exec(status())[1]) * 1024) / 1e6,
  };
}

test.skipIf(!canMeasure).each([
  ['declared', { 'content-length': 1024 * MEBIBYTE }],
  ['undeclared', {}],
])('a 1 GB upload of %s length is refused early, in flat memory', async (_, headers) => {
  const { url, owner, files, peakMegabytes } = await measuredServer();
  const before = peakMegabytes();
  const { call, answer } = beginUpload(url, owner.token, headers);
  mebibytes(1024).pipe(call);

  expect(await answer).toMatchObject(refusal(413, 'fileTooLarge'));

  expect(call.socket.bytesWritten).toBeLessThan(200 * MEBIBYTE);
  call.destroy();
  expect(peakMegabytes() - before).toBeLessThan(100);
  expect(files()).toEqual([]);
  await ok(owner.upload(randomUUID()));
});

test.skipIf(!canMeasure)('50 uploads of 10 MB at once keep the server under 400 MB', async () => {
  const { url, owner, signUp, peakMegabytes } = await measuredServer();
  const owners = [owner, await signUp(), await signUp()];

  const answers = await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      const { call, answer, finish } = beginUpload(url, owners[index % 3].token);
      const bytes = mebibytes(10);
      bytes.pipe(call.setMaxListeners(20), { end: false });
      await finished(bytes);
      finish();
      return (await answer).status;
    })
  );

  expect(answers).toEqual(Array(50).fill(201));
  expect(peakMegabytes()).toBeLessThan(400);
});

test('an upload that is abandoned, or stalls, is dropped with its file', async () => {
  const { url, owner, files, printed } = await measuredServer();
  const [abandoned, stalled] = [beginUpload(url, owner.token), beginUpload(url, owner.token)];
  const expectFiles = (count) => vi.waitFor(() => expect(files()).toHaveLength(count), 10_000);
  await expectFiles(2);

  abandoned.call.destroy();
  await expectFiles(1);
  expect(await stalled.answer).toBe('cut off');
  await expectFiles(0);
  expect(printed.out).not.toContain('fault');
});
