import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { citizen, ok, phoneCopy, serverRows } from '../../../test-utils/client';
import { onPostgres } from '../../../test-utils/engine';
import { storedFiles, tempFolder } from '../../../test-utils/folders';
import { pdf } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

async function twoServers() {
  const DATA_DIR = tempFolder();
  const servers = [await standIn({ DATA_DIR }), await standIn({ DATA_DIR })];
  const { owner, id } = await servers[0].underReview();
  const sides = servers.map(({ url, staff }) => ({ url, staff, owner: citizen(url, owner) }));
  /** Makes `count` calls at once, through each server in turn. */
  const race = (count, call) =>
    Promise.all(Array.from({ length: count }, (_, index) => call(sides[index % 2], index)));
  return { ...servers[0], DATA_DIR, owner, id, race };
}

const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

describe.runIf(onPostgres)('across two servers', () => {
  test('the open limit holds, an id is filed once, and references have no gap', async () => {
    const { race, signUp, staff } = await twoServers();
    const [id, others] = [randomUUID(), await Promise.all([1, 2, 3, 4].map(() => signUp()))];

    const [many, same] = await Promise.all([
      race(16, ({ owner }) => owner.submit({ type: 'detainee' })),
      race(8, ({ url }, index) => citizen(url, others[index >> 1]).submit({ id })),
    ]);

    expect([201, 409].map((status) => countOf(many, status))).toEqual([5, 11]);
    expect([201, 200, 404].map((status) => countOf(same, status))).toEqual([1, 1, 6]);
    const { items } = await ok(staff.get('/admin/requests'));
    expect(items.map(({ refNo }) => Number(refNo.slice(-6))).sort()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('a phone that pulls throughout misses no change, and nothing is doubled', async () => {
    const { race, owner, id, staff } = await twoServers();
    const ids = [id, (await ok(staff.assign((await ok(owner.submit())).id))).id];
    const messageIds = Array.from({ length: 60 }, () => randomUUID());
    const readAll = { kind: 'message', upTo: '2999-01-01T00:00:00.000Z' };
    const copy = phoneCopy();
    let writing = true;

    const writes = race(120, async (side, index) => {
      const target = ids[(index >> 1) % 2];
      await ok(side.staff.say(target, 'Hello', { id: messageIds[index >> 1] }));
      if (index % 5 === 0) await ok(side.owner.post(`/requests/${target}/read`, readAll));
    }).finally(() => (writing = false));
    while (writing) await copy.pullPage(owner);
    await writes;
    await copy.pull(owner);

    const { requests, messages, notifications } = copy.rows;
    expect(copy.rows).toEqual(await serverRows(owner));
    expect(Object.keys(messages).sort()).toEqual(messageIds.sort());
    expect(Object.values(notifications).filter(({ read }) => !read)).toHaveLength(
      requests[ids[0]].unreadCount + requests[ids[1]].unreadCount
    );
  });

  test('parts sent through both make one file', async () => {
    const { race, owner, id, DATA_DIR } = await twoServers();
    const [fileId, bytes] = [randomUUID(), pdf(300_000)];

    const answers = await race(30, (side, index) => {
      const start = (index % 15) * 20_000;
      return side.owner.inParts(id, bytes, fileId).send(start, start + 25_000);
    });

    expect(countOf(answers, 201)).toBe(1);
    expect(countOf(answers, 200) + countOf(answers, 202)).toBe(29);
    expect((await ok(owner.get(`/attachments/${fileId}`))).equals(bytes)).toBe(true);
    expect(storedFiles(DATA_DIR)).toHaveLength(1);
  });

  test('of several accounts that begin an upload under one id, one gets it', async () => {
    const { race, signUp } = await twoServers();
    const accounts = await Promise.all([1, 2, 3, 4].map(() => signUp()));

    for (let round = 0; round < 10; round++) {
      const fileId = randomUUID();
      const answers = await race(4, ({ url }, index) => {
        const who = citizen(url, accounts[index]);
        if (index === 0) return who.upload(randomUUID(), { id: fileId });
        return who.inParts(randomUUID(), pdf(), fileId).send(0, 100);
      });
      expect(countOf(answers, 404)).toBe(3);
    }
  });
});
