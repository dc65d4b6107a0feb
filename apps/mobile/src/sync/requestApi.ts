import type * as contract from '@complaints/contracts';

import type { Caller } from './exchange';
import { callJson, jsonCalls } from './http';

export function requestApi(caller: Caller) {
  const { get, post } = jsonCalls(caller);
  return {
    submit: (body: contract.Clean<typeof contract.SubmitBody>) =>
      post<contract.RequestDetail>('/requests', body),
    changes: (since: string | null) =>
      get<contract.Changes>(since ? `/changes?since=${encodeURIComponent(since)}` : '/changes'),
    markRead: (id: string, body: contract.Clean<typeof contract.ReadBody>) =>
      post<contract.RequestSummary>(`/requests/${id}/read`, body),
    deleteAttachment: (id: string) => callJson(caller, 'DELETE', `/attachments/${id}`),
  };
}
