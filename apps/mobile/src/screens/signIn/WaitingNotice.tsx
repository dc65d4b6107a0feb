import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import {
  dropNotice,
  useNoticeFor,
  type AccountNotice,
  type NoticeScreen,
} from '../../application/signIn/notice';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/translation';

const confirmations: readonly AccountNotice[] = [
  'deleted',
  'passwordReset',
  'passwordChanged',
  'phoneChanged',
];

/** Shows the notice left for this screen, until the citizen leaves the screen or the app. */
export function WaitingNotice({ screen }: Readonly<{ screen: NoticeScreen }>) {
  const { t } = useTranslation();
  const waiting = useNoticeFor(screen);
  const shown = useIsFocused() && waiting;

  useEffect(() => {
    if (!shown) return;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') dropNotice(shown);
    });
    return () => {
      watching.remove();
      dropNotice(shown);
    };
  }, [shown]);

  if (!shown) return null;
  const tone = confirmations.includes(shown) ? 'action' : 'attention';
  return <Notice tone={tone} text={t(`notice.${shown}`)} />;
}
