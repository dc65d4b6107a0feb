import type * as contract from '@complaints/contracts';

import type { Caller } from './exchange';
import { callJson, jsonCalls } from './http';

const pageQuery = (before?: string) => (before ? `?before=${encodeURIComponent(before)}` : '');

export function requestApi(caller: Caller) {
  const { get, post } = jsonCalls(caller);
  return {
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
