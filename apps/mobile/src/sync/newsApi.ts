import type { Notification } from '@complaints/contracts';

import type { Caller } from './exchange';
import { jsonCalls } from './http';

export const askForNewsToken = (session: Caller) =>
  jsonCalls(session).post<{ token: string }>('/account/news-token');

/** The unread notifications, which is all that this token opens. */
export const fetchNews = (token: string) =>
  jsonCalls({ token, onReach() {} }).get<{ items: Notification[] }>('/news');
