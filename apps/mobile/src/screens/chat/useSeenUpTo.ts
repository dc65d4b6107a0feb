import type { ViewToken } from '@shopify/flash-list';
import { useState } from 'react';

import { timeOf, type Said } from '../../domain/conversation';
import type { MessageDraft } from '../../domain/drafts';

// The second is for an entry so tall that half of it never fits.
const IN_VIEW = [{ itemVisiblePercentThreshold: 50 }, { viewAreaCoveragePercentThreshold: 50 }];

type Viewed = Readonly<{ viewableItems: ViewToken<Said | MessageDraft>[] }>;

/** The time of the latest entry that has been in view, and the list's prop that finds it. */
export function useSeenUpTo() {
  const [seenUpTo, setSeenUpTo] = useState('');
  function noteSeen(entry: Said | MessageDraft | undefined) {
    if (!entry || 'kind' in entry) return;
    setSeenUpTo((before) => (timeOf(entry) > before ? timeOf(entry) : before));
  }
  const onViewableItemsChanged = ({ viewableItems }: Viewed) =>
    viewableItems.forEach(({ item }) => noteSeen(item));
  const pairs = IN_VIEW.map((viewabilityConfig) => ({ viewabilityConfig, onViewableItemsChanged }));
  return { seenUpTo, noteSeen, viewabilityConfigCallbackPairs: pairs };
}
