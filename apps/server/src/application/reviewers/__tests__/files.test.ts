import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { invalid, ok, refusal } from '../../../test-utils/client';
import { storedFiles, tempFolder } from '../../../test-utils/folders';
import { DAYS, pdf } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

const naming = (...files) => ({ attachmentIds: files.map((file) => file.id) });

test('a question, a message and an answer each carry their own files', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const phone = await owner.connect();
  const bytes = pdf(100_000);
  const [form, map, annex] = await Promise.all([1, 2, 3].map(() => ok(staff.upload(id))));
  const inParts = staff.inParts(id, bytes);
  await ok(inParts.send(60_000));
  const letter = await ok(inParts.send(0, 60_000));

  await ok(staff.move(id, 'needsInfo', 'Fill this in.', naming(form)));
  const message = await ok(staff.say(id, 'Our address', naming(map)));
  await phone.say(id, 'Done');
  await ok(staff.move(id, 'resolved', 'Granted.', naming(letter, annex)));

  const { events, attachments } = await ok(owner.get(`/requests/${id}`));
  expect(events.map((event) => event.attachments)).toEqual([[], [], [form], [], [letter, annex]]);
  expect(attachments).toEqual([]);
  expect(message.attachments).toEqual([{ ...map, messageId: message.id }]);
  expect((await phone.heard('status:changed')).at(-1).event).toEqual(events.at(-1));
  expect((await ok(owner.get(`/attachments/${letter.id}`))).equals(bytes)).toBe(true);
  expect((await owner.delete(`/attachments/${letter.id}`)).status).toBe(409);
});

test("neither side can see or send the other's unsent file", async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const [draftLetter, ownDraft] = [await ok(staff.upload(id)), await ok(owner.upload(id))];
  const badFiles = invalid({ attachmentIds: 'invalid' });

  for (const answer of [
    await owner.get(`/attachments/${draftLetter.id}`),
    await owner.get(`/attachments/${draftLetter.id}/progress`),
    await owner.delete(`/attachments/${draftLetter.id}`),
    await owner.upload(id, { id: draftLetter.id }),
    await staff.upload(id, { id: ownDraft.id }),
    await staff.upload((await ok(owner.submit())).id, { id: draftLetter.id }),
    await staff.upload(randomUUID()),
  ]) {
    expect(answer).toMatchObject(refusal(404, 'notFound'));
  }
  const phone = await owner.connect();
  expect(await phone.say(id, '', naming(draftLetter))).toEqual({ error: badFiles.body });
  expect(await staff.say(id, 'Hello', naming(ownDraft))).toMatchObject(badFiles);
});

test('a refused call leaves its files free for the next', async () => {
  const { underReview, staff } = await standIn();
  const { id } = await underReview();
  const letter = naming(await ok(staff.upload(id)));

  expect((await staff.move(id, 'closed', 'Too soon', letter)).status).toBe(409);
  await ok(staff.move(id, 'resolved'));
  expect(await staff.move(id, 'closed', null, letter)).toMatchObject(invalid({ note: 'required' }));
  await ok(staff.move(id, 'closed', 'For your records', letter));
  expect(await staff.upload(id)).toMatchObject(refusal(409, 'chatClosed'));
});

test('a case that the citizen has filled still takes its letter, which is erased with it', async () => {
  const DATA_DIR = tempFolder();
  const { underReview, staff, deleteAccount } = await standIn({ DATA_DIR });
  const { owner, id } = await underReview();
  await Promise.all(Array.from({ length: 100 }, () => ok(owner.upload(id))));

  await ok(staff.move(id, 'resolved', 'Granted.', naming(await ok(staff.upload(id)))));
  await deleteAccount(owner);
  await staff.wait(7 * DAYS);

  expect(storedFiles(DATA_DIR)).toEqual([]);
});
