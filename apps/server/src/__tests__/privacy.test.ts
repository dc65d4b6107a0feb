import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { allTables } from '../db/catalog';
import { ok, PASSWORD, refusal } from '../test-utils/client';
import { foundIn, selectRows, storedBytes, storedFiles, tempFolder } from '../test-utils/folders';
import { DAYS, forms, pdf } from '../test-utils/samples';
import { ADMIN_TOKEN, realServer, standIn } from '../test-utils/servers';

/** Files a request with a file, a note and a chat, and gives the words that must stay secret. */
async function fullCase({ staff }, owner, type = 'travelBan') {
  const id = randomUUID();
  const bytes = pdf();
  const file = await ok(owner.upload(id, { fileName: 'جواز السفر.pdf', bytes }));
  await ok(owner.submit({ id, type, attachmentIds: [file.id] }));
  await ok(staff.assign(id));
  await ok(staff.move(id, 'needsInfo', 'Where was he last seen?'));
  await (await owner.connect()).say(id, 'Near the northern checkpoint');
  const typed = Object.values(forms[type]).filter((value) => value?.length > 7);
  const secrets = [...typed, file.fileName, 'last seen', 'checkpoint', bytes.subarray(0, 40)];
  return { id, file, secrets };
}

test('neither the data folder nor the log holds anything personal or secret', async () => {
  const server = await realServer();
  const owner = await server.signUp({ fullName: 'ليلى حداد', nationalId: '99887766554' });
  const { id, secrets } = await fullCase(server, owner);
  secrets.push(...(await fullCase(server, owner, 'detainee')).secrets);
  await ok(server.register({ fullName: 'Half Registered', phone: '+4915123456789' }));
  server.gateway.status = 503;
  await server.register({ phone: '+4915123456789' });
  await owner.get(`/unknown/${owner.user.phone}?name=Half+Registered`);
  const { DATA_DIR, DATA_KEY } = server.settings;
  secrets.push('ليلى حداد', '99887766554', owner.user.phone.slice(4), '15123456789', 'Registered');
  secrets.push(PASSWORD, owner.token, ADMIN_TOKEN, DATA_KEY, 'sms-secret');

  const whileRunning = storedBytes(DATA_DIR);
  await server.stop();

  expect(whileRunning.includes(id)).toBe(true);
  expect(foundIn(whileRunning, [...secrets, '127.0.0.1'])).toEqual([]);
  expect(foundIn(storedBytes(DATA_DIR), secrets)).toEqual([]);
  expect(selectRows(DATA_DIR, 'select * from users')[0].passwordHash).toMatch(/^\$argon2id\$/);
  expect(foundIn(Buffer.from(server.logLines.join()), [...secrets, id])).toEqual([]);
  expect(server.logLines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ route: '/requests/:id/attachments', status: 201 }),
      expect.objectContaining({ code: 'KANNEL_503' }),
    ])
  );
});

describe('erasure', () => {
  /**
   * Every id, hash and ciphertext that is someone's, less what outlives them by design: the ids in
   * the audit trail and the ledger, and the hashes of their tokens, which are linked to nobody.
   */
  function storedValues(dataDir) {
    const valuesIn = (select) => selectRows(dataDir, select).flatMap(Object.values);
    const lasting = ['* from audit', 'id from users', '"tokenHash" from sessions'].flatMap((what) =>
      valuesIn(`select ${what}`)
    );
    const values = allTables
      .filter(({ erasedWith }) => erasedWith)
      .flatMap(({ name }) => valuesIn(`select * from "${name}"`))
      .filter((value) => value?.length >= 32 && !lasting.includes(value));
    return new Set(values.map((value) => value.slice(0, 40)));
  }

  async function leaver() {
    const dataDir = tempFolder();
    const server = await standIn({ DATA_DIR: dataDir });
    const owner = await server.signUp();
    return { ...server, dataDir, owner, server };
  }

  test('leaves no byte of an account in rows, files, free pages or the log', async () => {
    const { server, dataDir, owner, staff, signUp, deleteAccount } = await leaver();
    const erased = await fullCase(server, owner);
    await ok(owner.upload(randomUUID()));
    for (let n = 0; n < 60; n++) await ok(staff.say(erased.id, 'Words. '.repeat(1 + n * 4)));
    const traces = [...storedValues(dataDir)];
    const neighbour = await signUp();
    const kept = await fullCase(server, neighbour);
    await deleteAccount(owner);

    await staff.wait(7 * DAYS - 60);
    expect((await staff.get(`/admin/requests/${erased.id}`)).status).toBe(200);
    await staff.wait(60);

    expect(traces.length).toBeGreaterThan(120);
    expect(foundIn(storedBytes(dataDir), traces)).toEqual([]);
    expect(storedFiles(dataDir)).toHaveLength(1);
    expect((await neighbour.get(`/attachments/${kept.file.id}`)).status).toBe(200);
    expect((await ok(neighbour.submit())).refNo).toMatch(/-000003$/);
  });

  test('spares a held request and its applicant until the hold is released', async () => {
    const { server, dataDir, owner, staff, deleteAccount } = await leaver();
    const [held, other] = [await fullCase(server, owner), await fullCase(server, owner)];
    const traces = [...storedValues(dataDir)];
    expect((await staff.hold(held.id, true)).status).toBe(204);
    await deleteAccount(owner);

    await staff.wait(40 * DAYS);
    expect(await ok(staff.get(`/admin/requests/${held.id}`))).toMatchObject({
      applicant: owner.user,
      messages: [{ body: 'Near the northern checkpoint' }],
    });
    expect((await staff.get(`/admin/attachments/${held.file.id}`)).status).toBe(200);
    expect(await staff.get(`/admin/requests/${other.id}`)).toMatchObject(refusal(404, 'notFound'));
    expect(foundIn(storedBytes(dataDir), [other.file.id])).toEqual([]);

    await ok(staff.hold(held.id, false));
    await staff.wait(0);
    // The audit trail keeps the id of the file that staff fetched.
    expect(foundIn(storedBytes(dataDir), traces)).toEqual([held.file.id]);
    expect(storedFiles(dataDir)).toEqual([]);
  });
});
