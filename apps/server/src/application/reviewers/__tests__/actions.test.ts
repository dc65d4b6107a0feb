import { statuses } from '@complaints/contracts';
import { expect, test } from 'vitest';

import { allPages, invalid, ok, refusal } from '../../../test-utils/client';
import { DAYS, forms } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

test('assigning starts the review, and the phone hears it live', async () => {
  const { signUp, staff } = await standIn();
  const owner = await signUp();
  const [first, second] = [await ok(owner.submit()), await ok(owner.submit())];
  const phone = await owner.connect();
  await staff.wait(1);

  const { events, fields, attachments, ...summary } = await ok(staff.assign(first.id, 'prisons'));

  expect(summary).toMatchObject({ status: 'underReview', departmentId: 'prisons', unreadCount: 1 });
  expect(events[1]).toMatchObject({ fromStatus: 'submitted', at: summary.updatedAt });
  expect(await phone.heard('status:changed')).toEqual([{ request: summary, event: events[1] }]);
  expect(await phone.heard('notification:new')).toEqual(
    (await ok(owner.get('/notifications'))).items
  );
  const { items } = await ok(owner.get('/requests'));
  expect(items.map(({ id }) => id)).toEqual([first.id, second.id]);
  expect(await ok(staff.get(`/admin/requests/${first.id}`))).toEqual({
    ...{ ...summary, events, fields, attachments },
    ...{ held: false, citizenWroteLast: false, eraseAt: null },
    applicant: owner.user,
    messages: [],
  });
});

test.each([
  ['submitted', null, [], 'underReview'],
  ['underReview', [], ['needsInfo', 'resolved', 'rejected'], 'underReview'],
  ['needsInfo', ['needsInfo'], ['underReview'], 'needsInfo'],
  ['resolved', ['resolved'], ['closed'], null],
  ['rejected', ['rejected'], ['closed'], null],
  ['closed', ['resolved', 'closed'], [], null],
])("a request that is %s moves only by the spec's table", async (_, path, allowed, reassigned) => {
  const { signUp, staff } = await standIn();
  async function prepared() {
    const { id } = await ok((await signUp()).submit());
    if (path) await ok(staff.assign(id));
    for (const status of path ?? []) await ok(staff.move(id, status));
    return id;
  }
  const expected = (status, rest) =>
    status ? { status: 200, body: { status, ...rest } } : refusal(409, 'badTransition');

  for (const status of statuses) {
    expect(await staff.move(await prepared(), status)).toMatchObject(
      expected(allowed.includes(status) && status, {})
    );
  }
  expect(await staff.assign(await prepared(), 'traffic')).toMatchObject(
    expected(reassigned, { departmentId: 'traffic' })
  );
});

test('a question or decision needs its note, and of two racing decisions one wins', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();

  expect(await staff.move(id, 'resolved', ' ')).toMatchObject(invalid({ note: 'required' }));
  expect(await staff.assign(id, 'nowhere')).toMatchObject(invalid({ departmentId: 'invalid' }));
  const race = await Promise.all(['resolved', 'rejected'].map((to) => staff.move(id, to, to)));

  expect(race.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { events, status } = await ok(owner.get(`/requests/${id}`));
  expect(events.map(({ note }) => note)).toEqual([null, null, status]);
});

test('a decided request closes after 30 days, which chat does not extend', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const { id: undecided } = await ok(owner.submit());
  await ok(staff.move(id, 'resolved'));

  await staff.wait(30 * DAYS - 120);
  const phone = await owner.connect();
  expect(await phone.say(id, 'Thank you')).toHaveProperty('message');
  await staff.wait(120);
  await staff.wait(120);

  expect(await phone.heard('status:changed')).toMatchObject([
    { request: { id, status: 'closed' }, event: { fromStatus: 'resolved', toStatus: 'closed' } },
  ]);
  expect((await ok(owner.get(`/requests/${undecided}`))).status).toBe('submitted');
});

test('a read mark covers one kind, up to what the app showed', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const shown = await ok(staff.say(id, 'Shown'));
  const later = await ok(staff.say(id, 'Arrived afterwards'));
  const mark = (kind) => ok(owner.post(`/requests/${id}/read`, { kind, upTo: shown.sentAt }));

  expect(await mark('message')).toMatchObject({ unreadCount: 2, updatedAt: later.sentAt });
  expect((await mark('message')).unreadCount).toBe(2);
  expect((await mark('status')).unreadCount).toBe(1);

  const { items: messages } = await ok(owner.get(`/requests/${id}/messages`));
  expect(messages.map(({ readAt }) => readAt)).toEqual([null, expect.any(String)]);
  const { items: notifications } = await ok(owner.get('/notifications'));
  expect(notifications.map(({ read }) => read)).toEqual([false, true, true]);
});

test('the queue pages through requests that share an instant, and filters by status', async () => {
  const { signUp, staff } = await standIn();
  const owners = await Promise.all([1, 2, 3, 4].map(() => signUp()));
  const types = Object.keys(forms).flatMap((type) => Array(5).fill(type));
  const filed = await Promise.all(
    owners.flatMap((owner) => types.map((type) => ok(owner.submit({ type }))))
  );
  await staff.wait(1);
  await ok(staff.assign(filed[7].id));

  const { items, sizes } = await allPages(staff, '/admin/requests');

  expect(sizes).toEqual([50, 10]);
  expect(items.map(({ id }) => id).sort()).toEqual(filed.map(({ id }) => id).sort());
  expect((await ok(staff.get('/admin/requests?status=underReview'))).items).toEqual([items[0]]);
  expect(await staff.get('/admin/requests?status=x')).toMatchObject(invalid({ status: 'invalid' }));
});
