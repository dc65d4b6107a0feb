import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { invalid, ok, refusal } from '../../../test-utils/client';
import { forms } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

const numberOf = ({ refNo }) => Number(refNo.slice(-6));

async function waitUntil(staff, instant) {
  const { now } = await staff.wait(0);
  await staff.wait((instant - Date.parse(now)) / 1000);
}

test.each(Object.keys(forms))('a %s is stored as typed, with its first event', async (type) => {
  const owner = await (await standIn()).signUp();
  const longText = type === 'travelBan' ? 'reason' : 'description';
  const fields = { ...forms[type], [longText]: `<b>hi</b> =1+1 '; --\n${'😀'.repeat(2979)}` };

  const { status, body } = await owner.submit({ type, fields: { ...fields, extra: 'dropped' } });

  expect(status).toBe(201);
  const summary = {
    id: body.id,
    refNo: expect.stringMatching(/^R-\d{4}-000001$/),
    type,
    status: 'submitted',
    departmentId: null,
    createdAt: body.updatedAt,
    updatedAt: body.createdAt,
    unreadCount: 0,
  };
  const event = {
    attachments: [],
    fromStatus: null,
    toStatus: 'submitted',
    departmentId: null,
    note: null,
  };
  expect(body).toEqual({
    ...summary,
    fields,
    events: [{ ...event, id: expect.any(String), requestId: body.id, at: body.createdAt }],
    attachments: [],
  });
  expect(await ok(owner.get(`/requests/${body.id}`))).toEqual(body);
  expect(await ok(owner.get('/requests'))).toEqual({ items: [summary] });
  expect(await ok(owner.get('/notifications'))).toEqual({ items: [], next: null });
});

test('a refusal names every bad field, of the form and of the body alike', async () => {
  const owner = await (await standIn()).signUp();
  const fields = { ...forms.complaint, departmentId: 'x', incidentDate: '2999-01-01' };

  const answer = await owner.submit({
    fields: { ...fields, description: 'Too short' },
    attachmentIds: [randomUUID()],
  });

  expect(answer.body).toEqual(
    invalid({
      departmentId: 'invalid',
      incidentDate: 'future',
      description: 'tooShort',
      attachmentIds: 'invalid',
    }).body
  );
  expect(await owner.post('/requests')).toMatchObject(
    invalid({ id: 'required', type: 'required' })
  );
});

test('a repeated id gives the one stored request, before validation and the limit', async () => {
  const { signUp } = await standIn();
  const owner = await signUp();
  const id = randomUUID();

  const race = await Promise.all(Array.from({ length: 20 }, () => owner.submit({ id })));
  for (let more = 0; more < 4; more++) await ok(owner.submit());
  const late = await owner.post('/requests', { id: id.toUpperCase(), type: 'nonsense' });

  expect(race.filter(({ status }) => status === 201)).toHaveLength(1);
  for (const answer of [...race, late]) expect(answer.body).toEqual(race[0].body);
  expect(late.status).toBe(200);
  expect(await (await signUp()).submit({ id })).toMatchObject(refusal(404, 'notFound'));
});

test('five of a service may be open, also in a race, and a decision makes room', async () => {
  const { signUp, staff } = await standIn();
  const owner = await signUp();

  const race = await Promise.all(Array.from({ length: 12 }, () => owner.submit()));

  expect(race.filter(({ status }) => status !== 201)).toMatchObject(
    Array(7).fill(refusal(409, 'openLimit'))
  );
  await ok(owner.submit({ type: 'detainee' }));
  const { id } = race.find(({ status }) => status === 201).body;
  await ok(staff.assign(id));
  expect((await owner.submit()).status).toBe(409);
  await ok(staff.move(id, 'rejected'));
  expect((await owner.submit()).status).toBe(201);
});

test('references have no gaps when accepted and refused calls race', async () => {
  const { signUp } = await standIn();
  const owners = await Promise.all(Array.from({ length: 6 }, () => signUp()));

  const answers = await Promise.all(
    owners.flatMap((owner) =>
      Array.from({ length: 10 }, (_, n) => owner.submit(n % 3 === 0 ? { fields: {} } : {}))
    )
  );

  const numbers = answers.filter(({ status }) => status === 201).map(({ body }) => numberOf(body));
  expect(numbers.sort((a, b) => a - b)).toEqual(Array.from({ length: 30 }, (_, n) => n + 1));
});

test("the year turns at the authority's midnight, and today is the earliest zone's", async () => {
  const { signUp, staff } = await standIn({ TIME_ZONE: 'Asia/Riyadh' });
  const year = new Date().getUTCFullYear() + 1;
  await waitUntil(staff, Date.UTC(year, 11, 31, 20, 50));
  const owner = await signUp();
  const dated = (incidentDate) => owner.submit({ fields: { ...forms.complaint, incidentDate } });

  expect((await ok(dated(`${year + 1}-01-01`))).refNo).toBe(`R-${year}-000001`);
  expect(await dated(`${year + 1}-01-02`)).toMatchObject(invalid({ incidentDate: 'future' }));
  await waitUntil(staff, Date.UTC(year, 11, 31, 21, 0, 1));
  expect((await ok(owner.submit())).refNo).toBe(`R-${year + 1}-000001`);
});
