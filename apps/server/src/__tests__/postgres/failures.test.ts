import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { limits } from '@complaints/contracts';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { allPages, ok, people, serverRows } from '../../test-utils/client';
import { onPostgres } from '../../test-utils/engine';
import { foundIn, rawBytes } from '../../test-utils/folders';
import { freePorts } from '../../test-utils/freePorts';
import { hasNginx, startNginx } from '../../test-utils/nginx';
import { startCluster } from '../../test-utils/postgresCluster';
import { serverProcess } from '../../test-utils/processes';
import { forms, pdf } from '../../test-utils/samples';
import { ADMIN_TOKEN, realSettings, smsGateway } from '../../test-utils/servers';
import { stubbornPhone, untilAnswered } from '../../test-utils/stubbornPhone';

const [QUESTION, REPLY, ANSWER] = ['Any news of my complaint?', 'We are looking.', 'It is upheld.'];
const WRONG_PASSWORDS_ALLOWED = 10;

async function threeBehindNginx() {
  // With every statement and its values in its log, as a careless administrator might have it.
  const cluster = await startCluster({ log_statement: 'all' });
  onTestFinished(cluster.remove);
  const gateway = await smsGateway();
  const settings = realSettings(gateway, { DATABASE_URL: cluster.createDatabase('service') });
  const ports = await freePorts(3);
  // An outgoing connection may borrow the port for a moment.
  const start = (port) =>
    vi.waitFor(() => serverProcess('serve', { ...settings, PORT: port }), 120_000);
  const servers = await Promise.all(ports.map(start));

  async function killAndRestart(index) {
    expect(servers[index].child.exitCode).toBeNull();
    servers[index].child.kill('SIGKILL');
    await servers[index].exited;
    servers[index] = await start(ports[index]);
  }
  const everyone = people(await startNginx(ports), ADMIN_TOKEN, gateway.codeFor);
  return { ...everyone, cluster, settings, killAndRestart };
}

/** Takes one request from its upload to its answer, and gives all that was acknowledged. */
async function oneCase(staff, { owner, phone }, done) {
  const [id, bytes] = [randomUUID(), pdf(90_000)];
  const file = owner.inParts(id, bytes);
  for (const start of [0, 30_000, 60_000]) await done(() => file.send(start, start + 30_000));
  const { refNo } = await done(() => owner.submit({ id, attachmentIds: [file.id] }));
  const [assigning, asking, replying, deciding] = [1, 2, 3, 4].map(() => ({ id: randomUUID() }));
  await done(() => staff.assign(id, 'police', assigning));
  const { message } = await phone.send({
    ...asking,
    requestId: id,
    body: QUESTION,
    attachmentIds: [],
  });
  const reply = await done(() => staff.say(id, REPLY, replying));
  await done(() => staff.move(id, 'resolved', ANSWER, deciding));
  return { id, refNo, fileId: file.id, bytes, messages: [message, reply] };
}

test.runIf(onPostgres && hasNginx)(
  'three servers behind nginx, killed 20 times, and their database once, lose and double nothing',
  { timeout: 600_000 },
  async () => {
    const { url, nobody, staff, signUp, cluster, settings, killAndRestart } =
      await threeBehindNginx();
    const ending = new AbortController();
    setMaxListeners(100, ending.signal);
    onTestFinished(() => ending.abort());
    const answered = (call) => untilAnswered(call, ending.signal);
    const owners = await Promise.all([1, 2, 3, 4].map(() => signUp()));
    const citizens = owners.map((owner) => ({
      owner,
      phone: stubbornPhone(url, owner, ending.signal),
    }));

    let [busy, writes] = [true, 0];
    const done = (call) => ok(answered(call)).finally(() => writes++);
    const [cases, greedyAnswers, guessAnswers] = [[], [], []];
    async function repeat(results, work) {
      while (busy) results.push(await work());
    }
    const submitAnother = (id) => answered(() => owners[0].submit({ id, type: 'travelBan' }));
    const guess = { phone: owners[1].user.phone, password: 'a wrong guess 1' };
    const load = Promise.all([
      ...citizens.map((who) => repeat(cases, () => oneCase(staff, who, done))),
      ...[1, 2, 3].flatMap(() => [
        repeat(greedyAnswers, () => sleep(300).then(() => submitAnother(randomUUID()))),
        repeat(guessAnswers, () =>
          sleep(300).then(() => answered(() => nobody.post('/auth/login', guess)))
        ),
      ]),
    ]);

    async function causeFailures() {
      const moments = fc.noBias(fc.tuple(fc.integer({ min: 1, max: 20 }), fc.nat(2)));
      for (const [round, [moreWrites, victim]] of fc
        .sample(moments, { seed: 2027, numRuns: 20 })
        .entries()) {
        for (const enough = writes + moreWrites; writes < enough;)
          await sleep(2, undefined, ending);
        if (round === 10) await cluster.crash().then(cluster.start);
        await killAndRestart(victim);
      }
      while (guessAnswers.length <= WRONG_PASSWORDS_ALLOWED) await sleep(50, undefined, ending);
      busy = false;
    }
    await Promise.all([load, causeFailures()]);

    for (const { id, refNo, fileId, bytes, messages } of cases) {
      const events = ['submitted', 'underReview', 'resolved'].map((toStatus) => ({ toStatus }));
      const stored = await ok(staff.get(`/admin/requests/${id}`));
      expect(stored).toMatchObject({ refNo, messages, events, attachments: [{ id: fileId }] });
      expect(bytes.equals(await ok(staff.get(`/admin/attachments/${fileId}`)))).toBe(true);
    }
    const { items } = await allPages(staff, '/admin/requests');
    const numbers = items.map(({ refNo }) => Number(refNo.slice(-6))).sort((a, b) => a - b);
    expect(numbers).toEqual(items.map((_, index) => index + 1));
    expect(items).toHaveLength(cases.length + limits.openRequestsPerService);
    expect(greedyAnswers.filter(({ status }) => status !== 409)).toHaveLength(
      limits.openRequestsPerService
    );
    expect(guessAnswers.filter(({ status }) => status !== 429).length).toBeLessThanOrEqual(
      WRONG_PASSWORDS_ALLOWED
    );
    for (const { owner, phone } of citizens) {
      await expect.poll(phone.rows, { timeout: 30_000 }).toEqual(await serverRows(owner));
    }

    const dump = execFileSync('pg_dump', [settings.DATABASE_URL], { maxBuffer: Infinity });
    await cluster.crash();
    const typed = [forms.complaint, forms.travelBan]
      .flatMap(Object.values)
      .filter((text) => /\S \S/.test(text));
    const personal = [
      ...typed,
      QUESTION,
      REPLY,
      ANSWER,
      'paper.pdf',
      forms.travelBan.passportNumber,
    ];
    personal.push(...owners.flatMap(({ user }) => [user.fullName, user.phone.slice(1)]));
    for (const bytes of [dump, rawBytes(cluster.folder)]) {
      expect(foundIn(bytes, [cases[0].id, ...personal])).toEqual([cases[0].id]);
    }
  }
);
