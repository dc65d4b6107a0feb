import type { ContentName, PublicContent } from '@complaints/contracts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { refreshIfStale, useContent } from '../../application/content';
import { useConnection } from '../../application/session/connection';
import { useTranslation } from '../../i18n/translation';

/** The phone's copy at once. A stale one is checked while its screen is in front. */
export function useFreshContent<Name extends ContentName>(name: Name): PublicContent[Name] {
  const online = useConnection((connection) => connection.online);
  useFocusEffect(
    useCallback(() => {
      if (online) void refreshIfStale(name);
    }, [name, online])
  );
  return useContent((content) => content[name]);
}

/** The authority's name in the app's language, and its contacts, each of which may be null. */
export function useAuthority() {
  const { nameAr, nameEn, ...contacts } = useFreshContent('authority');
  return { name: useTranslation().either(nameAr, nameEn), ...contacts };
}
