import { Platform } from 'react-native';

import { phone, samplePdf } from '../../../test-utils';
import { pickFiles } from '../../media/pickers';
import { exposeFile, openInViewer, shareFile, sweepPlainFiles } from '../plainFiles';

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

describe('a document for another app', () => {
  const [name, mimeType] = ['جواز السفر (١).PDF', 'application/pdf'];
  const received = [{ uri: expect.stringContaining(`/${name}`), mimeType, bytes }];

  test('opens in a viewer on Android, and through the share sheet on iOS', async () => {
    await openInViewer(bytes, name, mimeType);
    expect(phone.state).toMatchObject(
      Platform.OS === 'android'
        ? { viewed: received, shared: [] }
        : { viewed: [], shared: received }
    );
  });

  test('goes to the share sheet where there is no viewer', async () => {
    phone.state.hasViewer = false;
    await openInViewer(bytes, name, mimeType);
    expect(phone.state.shared).toEqual(received);
  });

  test('goes to the share sheet to be saved', async () => {
    await shareFile(bytes, name, mimeType);
    expect(phone.state).toMatchObject({ viewed: [], shared: received });
  });

  test.each([openInViewer, shareFile])(
    'is removed on return, and an image on screen is not: %p',
    async (handOver) => {
      const image = await exposeFile(bytes, 'shown.jpg', 'image/jpeg');
      await handOver(bytes, name, mimeType);
      phone.toBackground();
      expect(phone.cacheFiles()).toHaveLength(Platform.OS === 'android' ? 2 : 1);

      phone.toForeground();
      expect(phone.cacheFiles()).toEqual([image.uri]);
    }
  );
});

test("a sweep empties our folder and the pickers'", async () => {
  await exposeFile(bytes, 'a.pdf', 'application/pdf');
  for (const source of ['gallery', 'documents']) {
    phone.willPick(samplePdf());
    await pickFiles(source);
  }
  expect(phone.cacheFiles()).toHaveLength(3);

  await sweepPlainFiles();
  expect(phone.cacheFiles()).toEqual([]);
});
