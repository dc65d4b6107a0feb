import type { Notification } from '@complaints/contracts';

import { localPush } from '../../device/push/pushGateway';
import { ignoreFailure } from '../../domain/failure';
import { languageOf } from '../preferences';
import { openAccount, type Account } from '../session/openAccount';
import { findRequest } from './requests';

export type { Push } from '../../device/push/pushGateway';

export const { onReceive: onPushReceived, onOpen: onPushOpened } = localPush;

export async function registerForPush(channelName: string): Promise<void> {
  localPush.nameChannel(channelName);
  await localPush.register(openAccount().token);
}

/** Tells of each request's newest update that is unread and not yet in the copy. */
export function tellOfNews(account: Account, arrived: readonly Notification[]): void {
  const isKnown = ({ id, requestId }: Notification) =>
    findRequest(account, requestId)?.notifications.some((known) => known.id === id);
  const news = arrived.filter((each) => !each.read && !isKnown(each));
  for (const each of new Map(news.map((item) => [item.requestId, item])).values()) {
    const text = languageOf() === 'ar' ? each.titleAr : each.titleEn;
    localPush.deliver({ requestId: each.requestId, kind: each.kind, text }).catch(ignoreFailure);
  }
}
