import { defaultDepartments } from '@complaints/contracts';

import { phone, withStandIn } from '../../test-utils';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const TEXT = 'Here is the receipt number. هذا رقم الإيصال';
let citizen, requestId, messageId;

const chat = () => require('../tracking/chat');
const link = () => chat().useLiveLink.getState().link;
const connected = () => eventually(() => expect(link().isConnected()).toBe(true));

async function expectSentOnce() {
  const once = [{ id: messageId, body: TEXT }];
  const { items } = await standIn.call(`/requests/${requestId}/messages`, citizen);
  expect(items).toMatchObject(once);
  expect(chat().useThreads.getState()[requestId].items).toMatchObject(once);
  expect(app.draftAt(messageId)).toBeUndefined();
}

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
  await app.type('complaint', filledForm('complaint', 'Nobody answered at the counter.'));
  requestId = await app.submitFiling('complaint');
  await standIn.reviewer.assign(requestId, defaultDepartments[0].id);
  await connected();
  chat().beginMessage(requestId);
  messageId = app.allDrafts().find(({ kind }) => kind === 'message').id;
  chat().editMessage(messageId, TEXT);
});

test('a message that failed offline outlives a restart, and two taps send it once', async () => {
  phone.goOffline();
  await chat().sendMessage(messageId);
  expect(chat().useSending.getState()[messageId]).toMatchObject({ code: 'offline' });

  await app.kill();
  phone.goOnline();
  await app.open();
  expect(app.draftAt(messageId)).toMatchObject({ text: TEXT, queuedAt: expect.any(String) });
  await connected();
  await Promise.all([chat().sendMessage(messageId), chat().sendMessage(messageId)]);
  await expectSentOnce();
});

test('a message whose acknowledgement was lost is not doubled by Retry', async () => {
  const { Failure } = require('../../domain/failure');
  const { send } = link();
  jest.spyOn(link(), 'send').mockImplementationOnce(async (body) => {
    await send(body);
    throw new Failure('timeout');
  });
  await chat().sendMessage(messageId);
  expect(chat().useSending.getState()[messageId]).toMatchObject({ code: 'timeout' });

  await chat().sendMessage(messageId);
  await expectSentOnce();
});
