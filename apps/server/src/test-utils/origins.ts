import { caller, ok, PASSWORD } from './client';

let addressesDrawn = 0;
const newAddress = () => `2001:db8:${(++addressesDrawn).toString(16)}::1`;

/** Someone at an address of their own, as a trusted proxy reports it, unless one is given. */
export function visitor(url, { address = newAddress(), device, token } = {}) {
  const api = caller(url, token, {
    'x-forwarded-for': address,
    ...(device && { 'x-device-id': device }),
  });
  return {
    ...api,
    register: (phone) =>
      api.post('/auth/register', { fullName: 'Layla', phone, password: PASSWORD, locale: 'en' }),
    logIn: (phone, password = PASSWORD) => api.post('/auth/login', { phone, password }),
    reset: (phone) => api.post('/auth/password/reset', { phone }),
    verify: async (challenge, code) =>
      api.post('/auth/otp/verify', { challengeId: (await ok(challenge)).challengeId, code }),
  };
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

/** How many answers had each error code, or `ok`. */
export function tally(answers) {
  const counts = {};
  for (const { body } of answers) counts[body.code ?? 'ok'] = (counts[body.code ?? 'ok'] ?? 0) + 1;
  return counts;
}

export const newsReader = async (url, who) =>
  caller(url, (await ok(who.post('/account/news-token'))).token);
