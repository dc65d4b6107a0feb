import type * as contract from '@complaints/contracts';

import type { Caller } from './exchange';
import { callJson, jsonCalls } from './http';

export function accountApi(caller: Caller) {
  const { get, post } = jsonCalls(caller);
  return {
    register: (body: contract.Clean<typeof contract.RegisterBody>) =>
      post<contract.Challenge>('/auth/register', body),
    logIn: (body: contract.Clean<typeof contract.PhoneAndPasswordBody>) =>
      post<contract.Challenge>('/auth/login', body),
    verify: <Purpose extends contract.CodePurpose>(
      body: contract.Clean<typeof contract.VerifyBody>
    ) => post<contract.Verified[Purpose]>('/auth/otp/verify', body),
    resend: (challengeId: string) => post<contract.Challenge>('/auth/otp/resend', { challengeId }),
    askReset: (phone: string) => post<contract.Challenge>('/auth/password/reset', { phone }),
    confirmReset: (body: contract.Clean<typeof contract.ResetConfirmBody>) =>
      post('/auth/password/reset/confirm', body),
    changePassword: (body: contract.Clean<typeof contract.PasswordChangeBody>) =>
      post('/auth/password/change', body),
    askPhoneChange: (body: contract.Clean<typeof contract.PhoneAndPasswordBody>) =>
      post<contract.Challenge>('/auth/phone/change', body),
    logOut: () => post('/auth/logout'),

    account: () => get<contract.User>('/account'),
    setLocale: (locale: contract.Locale) =>
      callJson<contract.User>(caller, 'PATCH', '/account', { locale }),
    askDeletion: () => post<contract.Challenge>('/account/deletion'),
  };
}
