import { phone, withStandIn } from '../../test-utils';
import { withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

test('a phone that has signed in before gets in while a stranger is locked out', async () => {
  const citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
  await app.logOut();

  const guess = () =>
    standIn.call('/auth/login', { body: { phone: citizen.phone, password: 'guess' } });
  for (let tries = 0; tries < 10; tries++) await expect(guess()).rejects.toThrow();
  await expect(guess()).rejects.toThrow(/rateLimited/);

  await app.restart();
  await app.signIn(citizen);
  expect(app.phase()).toBe('signedIn');

  await app.kill();
  await phone.reinstallApp();
  await app.open();
  await expect(app.signIn(citizen)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('the id goes only with calls whose tries the server counts', async () => {
  const named = new Set();
  const phoneFetch = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    if (options?.headers?.['X-Device-Id']) named.add(url.replace(standIn.address, ''));
    return phoneFetch(url, options);
  };
  await app.open();
  await app.signIn(await standIn.registerCitizen());
  await app.refreshContent('faq');
  await app.askDeletion();
  expect([...named]).toEqual(['/auth/login', '/auth/otp/verify', '/account/deletion']);
});
