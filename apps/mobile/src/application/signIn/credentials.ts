// The five reasons for a code. Each call is abandoned when its `signal` aborts.
import type { Clean, PhoneAndPasswordBody, RegisterBody } from '@complaints/contracts';

import { publicApi } from '../session/connection';
import { openAccount } from '../session/openAccount';
import { refreshProfile } from '../session/profile';
import { startChallenge } from './challenge';

type PhoneAndPassword = Clean<typeof PhoneAndPasswordBody>;

export function register(body: Clean<typeof RegisterBody>, signal?: AbortSignal) {
  const ask = () => publicApi.register(body, signal);
  return startChallenge({ purpose: 'register', phone: body.phone }, ask, signal);
}

export function logIn(body: PhoneAndPassword, signal?: AbortSignal) {
  const ask = () => publicApi.logIn(body, signal);
  return startChallenge({ purpose: 'login', phone: body.phone }, ask, signal);
}

export function askPasswordReset(phone: string, signal?: AbortSignal) {
  const ask = () => publicApi.askReset(phone, signal);
  return startChallenge({ purpose: 'reset', phone }, ask, signal);
}

export function askPhoneChange(body: PhoneAndPassword, signal?: AbortSignal) {
  const ask = () => openAccount().api.askPhoneChange(body, signal);
  return startChallenge({ purpose: 'changePhone', phone: body.phone }, ask, signal);
}

export async function askDeletion(signal?: AbortSignal) {
  // Asked afresh: a change of number whose reply was lost would have left the old one here.
  const { phone } = await refreshProfile();
  const ask = () => openAccount().api.askDeletion(signal);
  return startChallenge({ purpose: 'delete', phone }, ask, signal);
}
