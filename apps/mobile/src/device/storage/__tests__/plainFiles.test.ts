import { phone, samplePdf } from '../../../test-utils';
import { leaveInCache } from '../../../test-utils/native/disk';
import { pickFiles } from '../../media/pickers';
import { exposeFile, handToOtherApp, sweepPlainFiles } from '../plainFiles';

const { bytes } = samplePdf();

test.each(['../../documents/x', '..', '', '%2e%2e%2fx', 'a\\b\0', `${'ج'.repeat(250)}.pdf`])(
  'the name %j stays inside the plain folder',
  async (name) => {
    const file = await exposeFile(bytes, name, 'application/pdf');
    expect(file.uri).toMatch(/^file:\/\/\/app\/cache\/plain\/[\w-]+\/[^/\\%]+$/);
    expect(phone.cacheFiles()).toEqual([file.uri]);

    file.release();
    file.release();
    expect(phone.cacheFiles()).toEqual([]);
  }
);

test('a full disk leaves no part of the file', async () => {
  phone.state.failing.fileWrites = 1;
  await expect(exposeFile(bytes, 'a.pdf', 'application/pdf')).rejects.toThrow();
  expect(phone.cacheFiles()).toEqual([]);
});

test('another app gets the bytes under their own name', async () => {
  await handToOtherApp(bytes, 'جواز السفر (١).PDF', 'application/pdf');
  expect(phone.state.shared).toEqual([
    { uri: expect.stringContaining('/جواز السفر (١).PDF'), mimeType: 'application/pdf', bytes },
  ]);
});

test("a sweep empties our folder, the pickers' and an interrupted upload's", async () => {
  await handToOtherApp(bytes, 'a.pdf', 'application/pdf');
  for (const source of ['gallery', 'documents']) {
    phone.willPick(samplePdf());
    await pickFiles(source);
  }
  leaveInCache('uploads', 'body', bytes);
  expect(phone.cacheFiles()).toHaveLength(4);

  await sweepPlainFiles();
  expect(phone.cacheFiles()).toEqual([]);
});
