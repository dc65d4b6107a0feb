import { limits, type Page } from '@complaints/contracts';

import { newestFirst } from './requestList';

/** A paged list, newest first. `next` is unset until the server has said where it goes on. */
export type Feed<Item> = Readonly<{ items: readonly Item[]; next?: string | null }>;

/** The ways in which a feed grows, for items that are ordered by `timeOf`. */
export function feedOf<Item extends { id: string }>(timeOf: (item: Item) => string) {
  function unite(known: readonly Item[], arrived: readonly Item[]): Item[] {
    const byId = new Map([...known, ...arrived].map((item) => [item.id, item]));
    return [...byId.values()].sort((a, b) => newestFirst(timeOf(a), timeOf(b)));
  }

  return {
    withItem(feed: Feed<Item> | null | undefined, item: Item): Feed<Item> {
      return { ...feed, items: unite([item], feed?.items ?? []) };
    },

    withOlder(feed: Feed<Item>, page: Page<Item>): Feed<Item> {
      return { items: unite(feed.items, page.items), next: page.next };
    },

    /** Older items stay only if the page reaches back to them, so that a gap never hides. */
    withLatest(feed: Feed<Item> | null | undefined, page: Page<Item>): Feed<Item> {
      const known = feed?.items ?? [];
      const oldest = page.items.at(-1);
      if (feed?.next !== undefined && known.some((item) => item.id === oldest?.id)) {
        return { items: unite(known, page.items), next: feed.next };
      }
      const since = oldest ? timeOf(oldest) : '';
      const arrivedMeanwhile = known.filter((item) => timeOf(item) > since);
      return { items: unite(arrivedMeanwhile, page.items), next: page.next };
    },

    /** Only the newest page is stored, so that a long feed opens as fast as a short one. */
    toStore(feed: Feed<Item>): Feed<Item> {
      return { items: feed.items.slice(0, limits.pageSize) };
    },
  };
}
