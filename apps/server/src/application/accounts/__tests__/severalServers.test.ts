import { describe, expect, test } from 'vitest';

import { allPages, caller, citizen, newPhone, ok, PASSWORD } from '../../../test-utils/client';
import { onPostgres } from '../../../test-utils/engine';
import { tempFolder } from '../../../test-utils/folders';
import { tally, times, visitor } from '../../../test-utils/origins';
import { serverProcess } from '../../../test-utils/processes';
import { HOURS } from '../../../test-utils/samples';
import { ADMIN_TOKEN, CODE, WRONG_CODE } from '../../../test-utils/servers';

const ROUNDS = 8;

/** Three processes on one database. `on(n)` spreads calls over them. */
async function cluster(overrides = {}) {
  const settings = {
    PORT: '0',
    ADMIN_TOKEN,
    DATA_DIR: tempFolder(),
    TRUST_PROXY: '127.0.0.1',
    ...overrides,
  };
  const start = () => serverProcess('stand-in', settings, { gateway: { codeFor: () => CODE } });
  const servers = [await start(), ...(await times(2, start))];
  const on = (n) => servers[n % servers.length];
  const texts = async () =>
    (await times(3, (n) => ok(on(n).staff.get('/admin/texts')))).flatMap(({ items }) => items);
  return {
    on,
    texts,
    race: async (count, call) => tally(await times(count, (n) => call(on(n), n))),
  };
}

describe.runIf(onPostgres)('across processes', () => {
  test('no limit on sends, codes or passwords is passed', async () => {
    const { on, race } = await cluster({ SMS_PER_HOUR: '50' });
    const phone = newPhone();
    const sends = await times(12, (n) => visitor(on(n).url).register(phone));
    const challenges = sends.filter(({ status }) => status === 200).map(({ body }) => body);

    expect(tally(sends)).toEqual({ ok: 5, sendLimit: 7 });
    expect(await race(12, ({ verify }) => verify(challenges[0], WRONG_CODE))).toEqual({
      wrongCode: 4,
      codeLocked: 8,
    });
    expect(await race(16, ({ verify }, n) => verify(challenges[1 + (n % 4)], WRONG_CODE))).toEqual({
      wrongCode: 14,
      codeLocked: 2,
    });
    expect(
      await race(30, ({ nobody }) => nobody.post('/auth/login', { phone, password: 'x' }))
    ).toEqual({ wrongCredentials: 10, rateLimited: 20 });
    expect(await race(30, ({ url }) => visitor(url).logIn(phone, 'x'))).toEqual({
      wrongCredentials: 20,
      rateLimited: 10,
    });
    expect(await race(60, ({ url }) => visitor(url).reset(newPhone()))).toEqual({
      ok: 35,
      sendLimit: 25,
    });
  });

  test("a session's calls a minute are counted together", async () => {
    const { on, race } = await cluster({ CALLS_PER_MINUTE: '20' });
    const { token } = await on(0).signUp();
    expect(await race(45, ({ url }) => caller(url, token).get('/account'))).toEqual({
      ok: 20,
      rateLimited: 25,
    });
  });

  test('a code, a reset token and a phone number each go to one caller', async () => {
    const { on, race } = await cluster();
    for (let round = 0; round < ROUNDS; round++) {
      const [phone, mover] = [newPhone(), await on(0).signUp()];
      const claims = [
        await ok(on(0).register({ phone })),
        await ok(on(0).register({ phone })),
        await ok(mover.post('/auth/phone/change', { phone, password: PASSWORD })),
      ];
      expect(await race(9, ({ verify }, n) => verify(claims[Math.floor(n / 3)], CODE))).toEqual({
        ok: 1,
        phoneTaken: 2,
        codeExpired: 6,
      });

      const her = visitor(on(1).url);
      const body = { ...(await ok(her.verify(her.reset(phone), CODE))), password: 'new horse 2' };
      expect(
        await race(3, ({ nobody }) => nobody.post('/auth/password/reset/confirm', body))
      ).toEqual({ ok: 1, codeExpired: 2 });
    }
  });

  test('nothing that races a password change undoes it or outlives it', async () => {
    const { on } = await cluster();
    for (let round = 0; round < ROUNDS; round++) {
      const owner = await on(0).signUp();
      const other = await on(1).logIn(owner.user.phone);
      async function untilRefused(call) {
        const answers = [];
        do answers.push(await call());
        while (answers.at(-1).status < 300);
        return answers;
      }

      const [issued] = await Promise.all([
        untilRefused(() => other.post('/account/news-token')),
        untilRefused(() => citizen(on(2).url, other).patch('/account', { locale: 'ar' })),
        ok(
          owner.post('/auth/password/change', { oldPassword: PASSWORD, newPassword: 'new horse 2' })
        ),
      ]);

      await on(2).logIn(owner.user.phone, 'new horse 2');
      for (const { body } of issued.slice(-3)) {
        expect((await caller(on(2).url, body.token).get('/news')).status).toBe(401);
      }
    }
  });

  test('a filing that races a deletion is stored before it, or refused', async () => {
    const { on } = await cluster();
    const stored = async () => (await allPages(on(0).staff, '/admin/requests')).items.length;
    let filed = 0;
    for (let round = 0; round < ROUNDS; round++) {
      const owner = await on(0).signUp();
      const challenge = await ok(owner.post('/account/deletion'));

      const deletion = ok(on(0).verify(challenge, CODE)).then(stored);
      const filings = await times(5, (n) => citizen(on(n + 1).url, owner).submit());

      const refused = filings.filter(({ status }) => status !== 201);
      for (const { body } of refused) expect(body.accountDeleted).toBe(true);
      expect(await deletion).toBe((filed += filings.length - refused.length));
    }
  });

  test('each text goes out once', async () => {
    const { on, texts } = await cluster();
    const cases = await times(ROUNDS, (n) => on(n).underReview());
    for (const { owner } of cases) await ok(owner.patch('/account', { textAlerts: true }));

    await times(6, (n) => on(n).staff.wait(1 * HOURS));
    await times(ROUNDS, (n) =>
      ok(
        on(n).staff.post(`/admin/requests/${cases[n].id}/applicant-phone`, {
          phone: newPhone(),
          reason: 'Lost',
        })
      )
    );

    const sent = (await texts()).map(({ text }) => text);
    expect(sent.filter((text) => text.startsWith('Update')).sort()).toEqual(
      cases.map(({ request }) => `Update on request ${request.refNo}`).sort()
    );
    expect(sent.filter((text) => text.includes('moved'))).toHaveLength(2 * ROUNDS);
  });
});
