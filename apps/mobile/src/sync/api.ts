import type * as contract from '@complaints/contracts';

import type { Caller } from './exchange';
import { callJson } from './http';

const pageQuery = (before?: string) => (before ? `?before=${encodeURIComponent(before)}` : '');

/** The server's JSON routes, for one caller. */
export function apiFor(caller: Caller) {
  const get = <Answer>(path: string) => callJson<Answer>(caller, 'GET', path);
  const post = <Answer = void>(path: string, body: object = {}) =>
    callJson<Answer>(caller, 'POST', path, body);

  return {
    health: () => get('/health'),
    departments: () => get<contract.List<contract.Department>>('/departments'),
    faq: () => get<contract.List<contract.FaqItem>>('/faq'),
    slides: () => get<contract.List<contract.Slide>>('/tutorials'),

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

    submit: (body: contract.Clean<typeof contract.SubmitBody>) =>
      post<contract.RequestDetail>('/requests', body),
    requests: () => get<contract.List<contract.RequestSummary>>('/requests'),
    request: (id: string) => get<contract.RequestDetail>(`/requests/${id}`),
    markRead: (id: string, body: contract.Clean<typeof contract.ReadBody>) =>
      post<contract.RequestSummary>(`/requests/${id}/read`, body),
    deleteAttachment: (id: string) => callJson(caller, 'DELETE', `/attachments/${id}`),

    messages: (id: string, before?: string) =>
      get<contract.Page<contract.Message>>(`/requests/${id}/messages${pageQuery(before)}`),
    notifications: (before?: string) =>
      get<contract.Page<contract.Notification>>(`/notifications${pageQuery(before)}`),
  };
}

export type Api = ReturnType<typeof apiFor>;
