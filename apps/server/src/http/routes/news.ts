import { listOf, NewsToken, Notification } from '@complaints/contracts';

import { issueNewsToken, listNews } from '../../application/accounts/news';
import type { Endpoint } from '../endpoint';

export const newsEndpoints: Endpoint[] = [
  {
    method: 'POST',
    url: '/account/news-token',
    audience: 'citizen',
    summary: 'Get a token with which a closed app can check for news, for a year',
    answers: [[201, NewsToken]],
    handle: ({ context, session }) => issueNewsToken(context, session),
  },
  {
    method: 'GET',
    url: '/news',
    audience: 'news',
    summary: 'The unread notifications, newest first',
    answers: [[200, listOf(Notification)]],
    handle: ({ context, grant }) => listNews(context, grant.userId),
  },
];
