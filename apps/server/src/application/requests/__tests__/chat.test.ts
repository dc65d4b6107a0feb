import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { allPages, connect, invalid, ok, refusal } from '../../../test-utils/client';
import { standIn } from '../../../test-utils/servers';

const failed = (code, fields?) => ({ error: { code, ...(fields && { fields }) } });

test('a reply with a file reaches the department and resumes the review', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const asked = await ok(staff.move(id, 'needsInfo', 'Send your passport.'));
  const phone = await owner.connect();
  expect(await phone.join(id)).toEqual({});
  const file = await ok(owner.upload(id));

  const { message } = await phone.say(id, ' ها هو\r\nجوازي ', { attachmentIds: [file.id] });

  expect(message).toEqual({
    id: expect.any(String),
    requestId: id,
    senderRole: 'citizen',
    body: 'ها هو\nجوازي',
    attachmentIds: [file.id],
    attachments: [{ ...file, messageId: message.id }],
    sentAt: expect.any(String),
    readAt: null,
  });
  const seen = await ok(staff.get(`/admin/requests/${id}`));
  expect(seen).toMatchObject({ status: 'underReview', messages: [message], attachments: [] });
  expect(seen.unreadCount).toBe(asked.unreadCount);
  expect(await phone.heard('message:new')).toEqual([message]);
  expect(await phone.heard('status:changed')).toMatchObject([
    { event: { fromStatus: 'needsInfo', toStatus: 'underReview', note: null } },
  ]);
  expect(await phone.heard('notification:new')).toMatchObject([{ kind: 'status', read: true }]);
});

test('messages go to the room, and notifications to every socket of that user alone', async () => {
  const { underReview, staff, signUp, logIn } = await standIn();
  const { owner, id, request } = await underReview();
  const inChat = await owner.connect();
  const elsewhere = await (await logIn(owner.user.phone)).connect({ transports: ['polling'] });
  const stranger = await (await signUp()).connect();
  await inChat.join(id);
  expect(await stranger.join(id)).toEqual(failed('notFound'));

  const sent = await staff.say(id, 'We are looking into it.');

  expect(sent).toMatchObject({ status: 201, body: { senderRole: 'department' } });
  expect(await inChat.heard('message:new')).toEqual([sent.body]);
  expect(await elsewhere.heard()).toEqual([
    {
      id: expect.any(String),
      requestId: id,
      kind: 'message',
      titleAr: `تحديث على الطلب ${request.refNo}`,
      titleEn: `Update on request ${request.refNo}`,
      read: false,
      at: sent.body.sentAt,
    },
  ]);
  expect(await stranger.heard()).toEqual([]);
});

test('a repeated message is stored once, even in a race or after the chat has closed', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const [one, other] = [await owner.connect(), await owner.connect()];
  await one.join(id);
  const same = { id: randomUUID() };

  const answers = await Promise.all([one, other, one, other].map((s) => s.say(id, 'Hello', same)));
  await ok(staff.move(id, 'resolved'));
  await ok(staff.move(id, 'closed'));
  answers.push(await one.ask('message:send', { ...same, body: 7 }));

  const { items } = await ok(owner.get(`/requests/${id}/messages`));
  expect(items).toHaveLength(1);
  expect(answers).toEqual(Array(5).fill({ message: items[0] }));
  expect(await one.heard('message:new')).toEqual(items);
});

test("someone else's message id answers as one that does not exist", async () => {
  const { underReview } = await standIn();
  const [first, second] = [await underReview(), await underReview()];
  const { message } = await (await first.owner.connect()).say(first.id, 'Private');

  const answer = await (await second.owner.connect()).say(second.id, 'Mine', { id: message.id });

  expect(answer).toEqual(failed('notFound'));
});

test('chat is open from assignment, through the decision, until closing', async () => {
  const { signUp, staff } = await standIn();
  const owner = await signUp();
  const { id } = await ok(owner.submit());
  const phone = await owner.connect();
  const file = await ok(owner.upload(id));

  expect(await phone.say(id, '', { attachmentIds: [file.id] })).toEqual(failed('chatUnassigned'));
  expect(await staff.say(id, 'Hello')).toMatchObject(refusal(409, 'chatUnassigned'));

  await ok(staff.assign(id));
  const decided = await ok(staff.move(id, 'rejected'));
  const { message } = await phone.say(id, '', { attachmentIds: [file.id] });
  expect(message.sentAt > decided.updatedAt).toBe(true);
  expect(await ok(owner.get(`/requests/${id}`))).toMatchObject({
    status: 'rejected',
    updatedAt: message.sentAt,
  });

  await ok(staff.move(id, 'closed'));
  expect(await phone.say(id, 'Hello')).toEqual(failed('chatClosed'));
  expect(await staff.say(id, 'Hello')).toMatchObject(refusal(409, 'chatClosed'));
  expect(await owner.upload(id)).toMatchObject(refusal(409, 'chatClosed'));
});

test('a message needs text or a file, within their limits', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const phone = await owner.connect();
  const files = (count) => ({ attachmentIds: Array.from({ length: count }, () => randomUUID()) });

  expect(await phone.say(id, '😀'.repeat(2000))).toHaveProperty('message');
  expect(await phone.say(id, ' \n')).toEqual(failed('validation', { body: 'required' }));
  expect(await phone.say(id, 'x'.repeat(2001), files(1))).toEqual(
    failed('validation', { body: 'tooLong', attachmentIds: 'invalid' })
  );
  expect(await phone.say(id, 'x', files(11))).toEqual(
    failed('validation', { attachmentIds: 'tooLong' })
  );
  expect(await staff.say(id, '')).toMatchObject(invalid({ body: 'required' }));
});

test('messages and notifications come newest first, fifty a page, each once', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const sent = await Promise.all(Array.from({ length: 100 }, (_, n) => ok(staff.say(id, `${n}`))));
  sent.sort((a, b) => (a.sentAt < b.sentAt ? 1 : -1));

  const messages = await allPages(owner, `/requests/${id}/messages`);
  const notifications = await allPages(owner, '/notifications');

  expect(new Set(sent.map((message) => message.sentAt)).size).toBe(100);
  expect(messages).toEqual({ items: sent, sizes: [50, 50] });
  expect(notifications.sizes).toEqual([50, 50, 1]);
  expect(notifications.items.slice(0, 100).map((n) => n.at)).toEqual(sent.map((m) => m.sentAt));
  expect(await owner.get('/notifications?before=x')).toMatchObject(invalid({ before: 'invalid' }));
});

test.each([undefined, 'unknown', { length: 1 }])(
  'a socket with token %j is refused',
  async (token) => {
    const { url } = await standIn();
    await expect(connect(url, token)).rejects.toThrow('unauthorized');
  }
);
