import { cpSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { citizen, ok, phoneCopy, refusal, serverRows } from '../../../test-utils/client';
import { tempFolder } from '../../../test-utils/folders';
import { DAYS } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

const EVER = '2999-01-01T00:00:00.000Z';
const read = (who, id, kind, upTo = EVER) => ok(who.post(`/requests/${id}/read`, { kind, upTo }));

test('a pull brings only what changed, with its request, and being read is a change', async () => {
  const { underReview, staff, signUp } = await standIn();
  const { owner, id } = await underReview();
  await ok(owner.submit());
  await ok((await signUp()).submit());
  const copy = phoneCopy();
  await copy.pull(owner);
  const { cursor } = copy;

  expect(await copy.pull(owner)).toEqual([
    { requests: [], messages: [], notifications: [], cursor, more: false },
  ]);
  const message = await ok(staff.say(id, 'Hello'));
  expect(await copy.pull(owner)).toMatchObject([
    { requests: [{ id, unreadCount: 2 }], messages: [message], notifications: [{ read: false }] },
  ]);
  await read(owner, id, 'message');
  expect(await copy.pull(owner)).toMatchObject([
    {
      requests: [{ id, unreadCount: 1 }],
      messages: [{ id: message.id, readAt: expect.any(String) }],
      notifications: [{ read: true }],
    },
  ]);
  expect(copy.rows).toEqual(await serverRows(owner));
});

test('every phone of the account hears of a change that writes no notification', async () => {
  const { underReview, signUp } = await standIn();
  const { owner, id } = await underReview();
  const [phone, other] = [await owner.connect(), await owner.connect()];
  const stranger = await (await signUp()).connect();

  await ok(owner.submit());
  await phone.say(id, 'Any news?');
  await read(owner, id, 'status');
  await read(owner, id, 'status');

  expect(await other.heard('changed')).toEqual([{}, {}, {}]);
  expect(await stranger.heard()).toEqual([]);
});

test('pages are bounded in rows and bytes, and a new phone gets each row once, newest first', async () => {
  const { underReview, staff } = await standIn();
  const { owner, id } = await underReview();
  const behind = phoneCopy();
  await behind.pull(owner);
  const bodies = [...Array(60).fill('ش'.repeat(2000)), ...Array(380).fill('a')];
  for (const body of bodies) await ok(staff.say(id, body));
  const newest = await ok(owner.submit());
  await read(owner, id, 'message');

  const fresh = phoneCopy();
  const pages = await fresh.pull(owner);

  expect(pages[0].requests[0]).toEqual(newest);
  expect(pages.flatMap((page) => page.messages)).toHaveLength(bodies.length);
  for (const page of [...pages, ...(await behind.pull(owner))]) {
    expect(page.messages.length).toBeLessThanOrEqual(200);
    expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(140_000);
    expect(page.requests.map((request) => request.id)).toContain(id);
  }
  expect(fresh.rows).toEqual(await serverRows(owner));
  expect(behind.rows).toEqual(fresh.rows);
  expect((await owner.get('/changes')).headers.get('content-encoding')).toBe('gzip');
});

test('a copy ends equal to the server, however pulls and writes interleave', async () => {
  const { underReview, staff } = await standIn();
  const withFile = async (who, id) => ({ attachmentIds: [(await who.upload(id)).body.id] });
  const steps = {
    submit: async ({ owner, ids }) => ids.push((await owner.submit()).body.id ?? ids[0]),
    assign: (_, id) => staff.assign(id, 'prisons'),
    ask: async (_, id) => staff.move(id, 'needsInfo', 'Which?', await withFile(staff, id)),
    answer: (_, id) => staff.move(id, 'resolved'),
    say: async (_, id) => staff.say(id, 'Hello', await withFile(staff, id)),
    reply: async ({ phone, owner }, id) => phone.say(id, 'Here', await withFile(owner, id)),
    readStatus: ({ owner }, id) => read(owner, id, 'status'),
    readChat: ({ owner }, id) => read(owner, id, 'message'),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat());

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(step), { minLength: 4 }), async (rounds) => {
      const { owner, id } = await underReview();
      const world = { owner, ids: [id], phone: await owner.connect() };
      const copy = phoneCopy();
      for (const round of rounds) {
        const pick = (index) => world.ids[index % world.ids.length];
        const writes = round.map(([name, index]) => steps[name](world, pick(index)));
        await Promise.all([...writes, Promise.resolve(writes[0]).then(() => copy.pullPage(owner))]);
      }
      for (const days of [15, 15]) {
        await staff.wait(days * DAYS);
        await copy.pull(owner);
      }
      expect(copy.rows).toEqual(await serverRows(owner));
    }),
    { seed: 2027, numRuns: 8 }
  );
});

test("a cursor that is not from this account's history has expired", async () => {
  const { underReview } = await standIn();
  const [mine, theirs] = [await underReview(), await underReview()];
  const { cursor } = await ok(theirs.owner.get('/changes'));

  for (const since of [cursor, '0.9.9.abc', '999999', '%00']) {
    expect(await mine.owner.get(`/changes?since=${since}`)).toMatchObject(
      refusal(410, 'cursorExpired')
    );
  }
});

test('once older data is put back, a cursor from the lost days never passes', async () => {
  const [DATA_DIR, older] = [tempFolder(), tempFolder()];
  const onSqlite = (folder) => standIn({ DATA_DIR: folder, DATABASE_URL: undefined });
  const first = await onSqlite(DATA_DIR);
  const { owner: account, id } = await first.underReview();
  const [early, late] = [phoneCopy(), phoneCopy()];
  await early.pull(account);
  await first.stop();
  cpSync(DATA_DIR, older, { recursive: true });
  const lost = await onSqlite(DATA_DIR);
  await ok(lost.staff.say(id, 'Lost with the disk'));
  await late.pull(citizen(lost.url, account));
  await lost.stop();

  const { url, staff } = await onSqlite(older);
  const owner = citizen(url, account);
  for (const body of ['As many changes as were lost', 'More than were lost', 'And more']) {
    expect((await owner.get(`/changes?since=${late.cursor}`)).status).toBe(410);
    await ok(staff.say(id, body));
  }

  expect(await early.pull(owner)).toHaveLength(1);
  await late.pull(owner);
  expect(late.rows).toEqual(await serverRows(owner));
  expect(early.rows).toEqual(late.rows);
});
