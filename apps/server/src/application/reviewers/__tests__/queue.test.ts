import { services, statuses } from '@complaints/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { allPages, invalid, ok } from '../../../test-utils/client';
import { DAYS } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

const pathOf = (filter) => `/admin/requests?${new URLSearchParams(filter)}`;
const listed = async (who, filter = {}) => (await allPages(who, pathOf(filter))).items;

test('any mix of filters and scope lists just the requests that match, newest first', async () => {
  const { signUp, staff } = await standIn();
  const departments = ['police', 'traffic'];
  const fate = fc.record({
    departmentId: fc.constantFrom(null, ...departments, 'police'),
    status: fc.constantFrom(null, 'needsInfo', 'resolved'),
    replied: fc.boolean(),
    held: fc.boolean(),
  });
  const fates = fc.sample(fate, { seed: 2027, numRuns: 120 });
  const expectedFlags = {};
  while (fates.length > 0) {
    const owner = await signUp();
    const phone = await owner.connect();
    const cases = fates
      .splice(0, 15)
      .map(async ({ departmentId, status, replied, held }, index) => {
        const { id } = await ok(owner.submit({ type: services[index % 3] }));
        expectedFlags[id] = { held, citizenWroteLast: replied && departmentId !== null };
        if (held) await ok(staff.hold(id, true));
        if (!departmentId) return;
        await ok(staff.assign(id, departmentId));
        if (status) await ok(staff.move(id, status));
        if (replied) await phone.say(id, 'Any news?');
      });
    await Promise.all(cases);
  }
  const all = await listed(staff);
  const police = await staff.addReviewer('police');
  const oneOfAll = (name) => fc.constantFrom(...all.map((row) => row[name]));
  const filters = fc
    .record({
      status: fc.constantFrom(...statuses),
      type: fc.constantFrom(...services),
      departmentId: fc.constantFrom(...departments),
      updatedAfter: oneOfAll('updatedAt'),
      refNo: oneOfAll('refNo'),
      held: fc.boolean(),
      citizenWroteLast: fc.boolean(),
    })
    .chain((filter) => fc.subarray(Object.entries(filter), { maxLength: 3 }));

  expect(Object.fromEntries(all.map((row) => [row.id, row]))).toMatchObject(expectedFlags);
  const order = all.map((row) => row.updatedAt + row.id);
  expect(order).toEqual([...new Set(order)].sort().reverse());
  await fc.assert(
    fc.asyncProperty(filters, fc.boolean(), async (filter, scoped) => {
      const matches = (row) =>
        [...filter, ...(scoped ? [['departmentId', 'police']] : [])].every(([name, value]) =>
          name === 'updatedAfter' ? row.updatedAt > value : row[name] === value
        );
      expect(await listed(scoped ? police : staff, filter)).toEqual(all.filter(matches));
    }),
    { seed: 2027, numRuns: 200 }
  );
});

test('a reference or a time is taken as a clerk types it, or refused by name', async () => {
  const { underReview, staff } = await standIn();
  const [{ request }, later] = [await underReview(), await underReview()];
  const { refNo, updatedAt } = request;
  const arabic = refNo.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const inDamascus = new Date(Date.parse(updatedAt) + 3 * 3_600_000)
    .toJSON()
    .replace('Z', '+03:00');

  for (const typed of [
    refNo.toLowerCase(),
    arabic,
    ` \u2066${refNo}\u2069 `,
    refNo.replaceAll('-', ' – '),
    refNo.replace('00000', ''),
  ]) {
    expect(await listed(staff, { refNo: typed })).toMatchObject([{ refNo }]);
  }
  expect(await listed(staff, { refNo: 'R-1999-000001' })).toEqual([]);
  expect(await listed(staff, { updatedAfter: '2020-01-01' })).toHaveLength(2);
  expect((await ok(staff.get(`/admin/requests?updatedAfter=${inDamascus}`))).items).toMatchObject([
    { id: later.id },
  ]);
  for (const [name, value] of [
    ['refNo', 'Layla'],
    ['refNo', '123456'],
    ['refNo', 'R-000001'],
    ['updatedAfter', '2027-02-31'],
    ['updatedAfter', '2027-01-01T25:00Z'],
    ['updatedAfter', '2027-01-01T10:00'],
    ['held', 'yes'],
    ['departmentId', 'nowhere'],
  ]) {
    expect(await staff.get(pathOf({ [name]: value }))).toMatchObject(
      invalid({ [name]: 'invalid' })
    );
  }
});

test('the citizen wrote last until staff send words of their own', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const phone = await owner.connect();
  const flags = [];

  for (const step of [
    () => phone.say(id, 'Any news?'),
    () => staff.assign(id, 'traffic'),
    () => staff.say(id, 'Soon'),
    () => phone.say(id, 'When?'),
    () => staff.move(id, 'resolved'),
  ]) {
    await step();
    flags.push((await ok(staff.get(`/admin/requests/${id}`))).citizenWroteLast);
  }

  expect(flags).toEqual([true, true, false, true, false]);
});

test('a case says when it will be erased, and is erased then', async () => {
  const { underReview, staff, deleteAccount } = await standIn();
  const { owner, id } = await underReview();
  await deleteAccount(owner);

  const before = await staff.wait(7 * DAYS - 600);
  const [{ eraseAt }] = await listed(staff);
  expect(await ok(staff.get(`/admin/requests/${id}`))).toMatchObject({ eraseAt });
  const after = await staff.wait(600);

  expect([before.now < eraseAt, eraseAt <= after.now]).toEqual([true, true]);
  expect(await listed(staff)).toEqual([]);
});
