import { randomUUID } from 'node:crypto';
import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { allPages, citizen, ok } from '../test-utils/client';
import { onPostgres } from '../test-utils/engine';
import { selectRows, storedFiles } from '../test-utils/folders';
import { serverProcess } from '../test-utils/processes';
import { pdf } from '../test-utils/samples';
import { realServer, realSettings, smsGateway } from '../test-utils/servers';

/** Takes requests from upload to decision until a call fails, noting each acknowledged write. */
async function work({ url, staff }, account, acknowledged) {
  const owner = citizen(url, account);
  const phone = await owner.connect();
  const noting = async (kind, pending) => {
    const answer = await pending;
    if (answer.status >= 300) throw answer;
    acknowledged[kind].push(answer.body);
    return answer.body;
  };
  // What the last kill left open would soon fill the limit of five.
  for (const { id, status } of (await ok(owner.get('/requests'))).items) {
    if (status === 'submitted') await staff.assign(id);
    if (status !== 'resolved') await staff.move(id, 'resolved');
  }
  for (;;) {
    const id = randomUUID();
    const bytes = pdf(100_000);
    const file = await noting('files', owner.upload(id, { bytes }));
    Object.assign(file, { account, bytes });
    await noting('requests', owner.submit({ id, attachmentIds: [file.id] }));
    await noting('requests', staff.assign(id));
    const { message, error } = await phone.say(id, 'Any news? '.repeat(100));
    if (error) throw { body: error };
    acknowledged.messages.push(message);
    await noting('messages', staff.say(id, 'Soon.'));
    await noting('requests', staff.move(id, 'resolved'));
  }
}

async function prepare(workers) {
  const settings = realSettings(await smsGateway());
  const { DATA_DIR, DATA_KEY } = settings;
  const first = await realServer({ DATA_DIR, DATA_KEY });
  const accounts = await Promise.all(Array.from({ length: workers }, () => first.signUp()));
  await first.stop();
  return { settings, accounts, acknowledged: { files: [], requests: [], messages: [] } };
}

async function expectNothingLost({ DATA_DIR, DATA_KEY }, acknowledged) {
  // On PostgreSQL a start spares fresh files, which another process may be uploading.
  for (const name of onPostgres ? storedFiles(DATA_DIR) : [])
    utimesSync(join(DATA_DIR, 'files', name), 0, 0);
  const { url, staff } = await realServer({ DATA_DIR, DATA_KEY });
  const { items } = await allPages(staff, '/admin/requests');
  const cases = new Map();
  for (const { id } of items) cases.set(id, await ok(staff.get(`/admin/requests/${id}`)));

  for (const { id, refNo, fields, attachments, events } of acknowledged.requests) {
    expect(cases.get(id)).toMatchObject({ refNo, fields, attachments });
    expect(cases.get(id).events.slice(0, events.length)).toEqual(events);
  }
  for (const message of acknowledged.messages) {
    expect(cases.get(message.requestId).messages).toContainEqual(message);
  }
  for (const { id, account, bytes } of acknowledged.files) {
    expect(bytes.equals(await ok(citizen(url, account).get(`/attachments/${id}`)))).toBe(true);
  }
  for (const { status, events, attachments } of cases.values()) {
    expect([events.at(-1).toStatus, attachments.length]).toEqual([status, 1]);
  }
  const numbers = items.map(({ refNo }) => Number(refNo.slice(-6))).sort((a, b) => a - b);
  expect(numbers).toEqual(items.map((_, index) => index + 1));
  const keys = selectRows(DATA_DIR, 'select "storageKey" from attachments').flatMap(Object.values);
  expect(storedFiles(DATA_DIR).sort()).toEqual(keys.sort());
  if (onPostgres) return;
  expect(selectRows(DATA_DIR, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}

test('SIGKILL at 50 seeded moments loses nothing acknowledged', { timeout: 300_000 }, async () => {
  const { settings, accounts, acknowledged } = await prepare(4);

  const writes = () => Object.values(acknowledged).flat().length;
  // Counted in writes, so that a slow machine also gets as far as the chat before it is killed.
  const moments = fc.noBias(fc.tuple(fc.integer({ min: 1, max: 30 }), fc.nat(5)));
  for (const [moreWrites, delay] of fc.sample(moments, { seed: 2027, numRuns: 50 })) {
    const server = await serverProcess('serve', settings);
    const enough = writes() + moreWrites;
    const working = accounts.map((account) => work(server, account, acknowledged).catch((e) => e));
    while (writes() < enough) await sleep(2);
    await sleep(delay);
    server.child.kill('SIGKILL');
    await server.exited;
    expect((await Promise.all(working)).filter((ending) => ending.body)).toEqual([]);
  }
  writeFileSync(join(settings.DATA_DIR, 'files', 'f'.repeat(32)), 'a stray');

  expect(acknowledged.messages.length).toBeGreaterThan(20);
  await expectNothingLost(settings, acknowledged);
});

test.skipIf(onPostgres)(
  'a disk that takes no more gives storageFull, keeps answering and damages nothing',
  async () => {
    const { settings, accounts, acknowledged } = await prepare(3);
    // Needs no privileges, unlike a small disk: no file may grow past 2 MiB.
    const wrapper = ['bash', '-c', 'ulimit -f 2048 && exec "$@"', 'bash'];
    const server = await serverProcess('serve', settings, { wrapper });
    const owner = citizen(server.url, accounts[0]);

    const upload = await owner.upload(randomUUID(), { bytes: pdf(5_000_000) });
    expect(upload).toMatchObject({ status: 507, body: { code: 'storageFull' } });
    expect(storedFiles(settings.DATA_DIR)).toEqual([]);
    const endings = await Promise.all(
      accounts.map((account) => work(server, account, acknowledged).catch((ending) => ending.body))
    );

    expect(endings).toEqual(Array(3).fill({ code: 'storageFull' }));
    expect((await ok(owner.get('/requests'))).items.length).toBeGreaterThan(0);
    server.child.kill('SIGTERM');
    await server.exited;
    await expectNothingLost(settings, acknowledged);
  }
);
