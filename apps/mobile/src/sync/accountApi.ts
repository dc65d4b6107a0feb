import type * as contract from '@complaints/contracts';
import type { Static } from '@sinclair/typebox';

import { deviceId } from '../device/storage/deviceId';
import type { Caller } from './exchange';
import { callJson, jsonCalls } from './http';

type PhoneAndPassword = contract.Clean<typeof contract.PhoneAndPasswordBody>;

export function accountApi(caller: Caller) {
  const { get, post } = jsonCalls(caller);

  /** A phone that has signed in before has its own allowance of tries, safe from strangers. */
  async function postAsDevice<Answer = void>(path: string, body: object, signal?: AbortSignal) {
    const id = await deviceId();
    return post<Answer>(path, body, { signal, headers: id ? { 'X-Device-Id': id } : {} });
  }
  const askForCode = postAsDevice<contract.Challenge>;

  const changeAccount = (change: Static<typeof contract.AccountBody>) =>
    callJson<contract.User>(caller, 'PATCH', '/account', change);

  return {
    register: (body: contract.Clean<typeof contract.RegisterBody>, signal?: AbortSignal) =>
      askForCode('/auth/register', body, signal),
    logIn: (body: PhoneAndPassword, signal?: AbortSignal) =>
      askForCode('/auth/login', body, signal),
    askReset: (phone: string, signal?: AbortSignal) =>
      askForCode('/auth/password/reset', { phone }, signal),
    askPhoneChange: (body: PhoneAndPassword, signal?: AbortSignal) =>
      askForCode('/auth/phone/change', body, signal),
    askDeletion: (signal?: AbortSignal) => askForCode('/account/deletion', {}, signal),
    resend: (challengeId: string, signal?: AbortSignal) =>
      askForCode('/auth/otp/resend', { challengeId }, signal),

    verify: <Purpose extends contract.CodePurpose>(
      body: contract.Clean<typeof contract.VerifyBody>,
      signal?: AbortSignal
    ) => postAsDevice<contract.Verified[Purpose]>('/auth/otp/verify', body, signal),
    confirmReset: (body: contract.Clean<typeof contract.ResetConfirmBody>, signal?: AbortSignal) =>
      postAsDevice('/auth/password/reset/confirm', body, signal),
    changePassword: (
      body: contract.Clean<typeof contract.PasswordChangeBody>,
      signal?: AbortSignal
    ) => postAsDevice('/auth/password/change', body, signal),
    logOut: () => post('/auth/logout'),

    account: () => get<contract.User>('/account'),
    setLocale: (locale: contract.Locale) => changeAccount({ locale }),
    setTextAlerts: (textAlerts: boolean) => changeAccount({ textAlerts }),
  };
}
