import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { caller, citizen, newPhone, ok, PASSWORD, refusal } from './client';
import { forms, png } from './samples';

async function answersTo(who, paths) {
  const answers = {};
  for (const path of paths) answers[path] = await ok(who.get(path));
  return answers;
}

async function signUpOnDevice({ url, gateway }, phone) {
  const device = caller(url, undefined, { 'x-device-id': randomUUID() });
  const profile = { fullName: 'ليلى حداد', nationalId: '01020304050', locale: 'ar' };
  const { challengeId } = await ok(
    device.post('/auth/register', { ...profile, phone, password: PASSWORD })
  );
  const code = gateway.codeFor(phone);
  return citizen(url, await ok(device.post('/auth/otp/verify', { challengeId, code })));
}

/** Leaves a reset token, a reset for no account, and texts that the gateway has not taken. */
async function leaveLooseEnds({ signUp, nobody, verify, staff, gateway }) {
  const { user } = await signUp();
  const textsBefore = gateway.texts.length;
  const reset = await ok(nobody.post('/auth/password/reset', { phone: user.phone }));
  await expect.poll(() => gateway.texts.length, { timeout: 10_000 }).toBeGreaterThan(textsBefore);
  await ok(verify(reset, gateway.codeFor(user.phone)));
  await ok(nobody.post('/auth/password/reset', { phone: newPhone() }));

  const { id } = await ok((await signUp()).submit());
  gateway.status = 503;
  const move = { phone: newPhone(), reason: 'She came to the counter with her ID card.' };
  await ok(staff.post(`/admin/requests/${id}/applicant-phone`, move));
  return id;
}

/** Puts a row in every table of a real server, and gives what must later be found, as JSON. */
export async function storeEverything(server) {
  const { staff, signUp, deleteAccount } = server;
  const owner = await signUpOnDevice(server, newPhone());
  await ok(owner.patch('/account', { textAlerts: true }));
  const [clerk, dismissed] = [await staff.addReviewer('police'), await staff.addReviewer()];
  await ok(staff.delete(`/admin/reviewers/${dismissed.id}`));

  const paths = ['/account', '/requests', '/notifications'];
  let file;
  for (const type of Object.keys(forms)) {
    const id = randomUUID();
    file = await ok(owner.upload(id, { fileName: 'صورة.png', bytes: png }));
    await ok(owner.submit({ id, type, attachmentIds: [file.id] }));
    await ok(staff.assign(id));
    await ok(clerk.say(id, 'Please send more.', { id: randomUUID() }));
    const letter = await ok(clerk.upload(id, { fileName: 'letter.png', bytes: png }));
    const rest = { id: randomUUID(), attachmentIds: [letter.id] };
    await ok(clerk.move(id, type === 'complaint' ? 'resolved' : 'needsInfo', undefined, rest));
    paths.push(`/requests/${id}`, `/requests/${id}/messages`);
  }
  paths.push('/changes', `/changes?since=${(await ok(owner.get('/changes'))).cursor}`);
  const unfinished = { draftId: randomUUID(), id: randomUUID(), sent: 20 };
  await ok(owner.inParts(unfinished.draftId, png, unfinished.id).send(0, unfinished.sent));

  const leaver = await signUp();
  const held = await ok(leaver.submit());
  await ok(staff.hold(held.id, true));
  await deleteAccount(leaver);
  const cases = [held.id, await leaveLooseEnds(server)].map((id) => `/admin/requests/${id}`);
  const staffPaths = [...cases, '/admin/reviewers', `/admin/audit?reviewerId=${clerk.id}`];

  return {
    at: new Date().toISOString(),
    account: { token: owner.token, user: owner.user },
    fileId: file.id,
    answers: await answersTo(owner, paths),
    staffAnswers: await answersTo(staff, staffPaths),
    requestCount: 5,
    unfinished,
    tokens: {
      news: (await ok(owner.post('/account/news-token'))).token,
      clerk: clerk.token,
      dismissed: dismissed.token,
      leaver: leaver.token,
    },
  };
}

/** What 0.1.0 stored has only the first four of those keys. */
export async function expectEverything({ url, staff, logIn }, stored, { restored = false } = {}) {
  const {
    account,
    fileId,
    answers,
    staffAnswers = {},
    requestCount = 3,
    unfinished,
    tokens,
  } = stored;
  const asBefore = restored ? 401 : 200;
  expect((await citizen(url, account).get('/account')).status).toBe(asBefore);
  const owner = await logIn(account.user.phone);

  expect(await answersTo(owner, Object.keys(answers))).toMatchObject(answers);
  expect(await answersTo(staff, Object.keys(staffAnswers))).toMatchObject(staffAnswers);
  expect(await ok(owner.get(`/attachments/${fileId}`))).toEqual(png);
  const { refNo } = await ok(owner.submit());
  expect(Number(refNo.slice(-6))).toBe(restored ? 100 : requestCount + 1);
  if (!tokens) return;

  await ok(owner.inParts(unfinished.draftId, png, unfinished.id).send(unfinished.sent));
  expect(await ok(owner.get(`/attachments/${unfinished.id}`))).toEqual(png);
  expect((await caller(url, tokens.news).get('/news')).status).toBe(asBefore);
  expect((await caller(url, tokens.clerk).get('/admin/requests')).status).toBe(200);
  expect((await caller(url, tokens.dismissed).get('/admin/requests')).status).toBe(401);
  expect(await caller(url, tokens.leaver).get('/account')).toMatchObject(
    refusal(401, 'unauthorized', { accountDeleted: true })
  );
}
