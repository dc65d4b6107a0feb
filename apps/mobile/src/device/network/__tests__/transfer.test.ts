import { phone, samplePdf, withStandIn } from '../../../test-utils';
import { newId } from '../../storage/cipher';
import { serverAddress } from '../serverAddress';
import { downloadBytes, uploadBytes } from '../transfer';

const standIn = withStandIn();
const { bytes } = samplePdf({ sizeBytes: 300_000 });

function transfer(path, token) {
  return {
    url: serverAddress() + path,
    headers: { authorization: `Bearer ${token}` },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

const upload = (token, file = { bytes }) => ({
  ...transfer(`/requests/${newId()}/attachments`, token),
  fields: { id: newId(), fileName: 'جواز السفر (١).PDF' },
  mime: 'application/pdf',
  ...file,
});

afterEach(() => expect(phone.cacheFiles()).toEqual([]));

test('a file goes up and comes back the same, with progress', async () => {
  const { token } = await standIn.registerCitizen();
  const up = upload(token);
  const { status, body } = await uploadBytes(up);
  expect(status).toBe(201);
  expect(JSON.parse(body)).toMatchObject({ ...up.fields, sizeBytes: bytes.length });
  expect(up.onProgress.mock.calls).toEqual([[0.5], [1]]);

  const down = transfer(`/attachments/${up.fields.id}`, token);
  const downloaded = await downloadBytes(down);
  expect(downloaded.status).toBe(200);
  expect(Buffer.compare(downloaded.bytes, bytes)).toBe(0);
  expect(down.onProgress).toHaveBeenLastCalledWith(1);
});

test('a refusal resolves, with its status', async () => {
  expect((await uploadBytes(upload('ended', samplePdf()))).status).toBe(401);
  expect((await downloadBytes(transfer(`/attachments/${newId()}`, 'ended'))).status).toBe(401);
});

test.each([
  ['an upload', uploadBytes],
  ['a download', downloadBytes],
])('%s rejects when aborted or offline', async (_, send) => {
  await expect(send({ ...upload('token'), signal: AbortSignal.abort() })).rejects.toBeDefined();
  phone.goOffline();
  await expect(send(upload('token'))).rejects.toBeDefined();
});
