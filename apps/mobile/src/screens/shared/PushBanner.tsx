import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  onPushOpened,
  onPushReceived,
  registerForPush,
  type Push,
} from '../../application/tracking/pushes';
import { IconButton } from '../../components/ActionButton';
import { ignoreFailure } from '../../domain/failure';
import { referenceOnOwnLine } from '../../domain/textDirection';
import { useTranslation } from '../../i18n/translation';
import { Banner } from './AppBanners';

const SHOWN_FOR_MS = 8000;

/** Mounted only once signed in and unlocked, so that a tap on a push waits until then. */
export function PushBanner({ isOnScreen }: Readonly<{ isOnScreen(push: Push): boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [push, setPush] = useState<Push | null>(null);
  const open = ({ requestId }: Push) => {
    setPush(null);
    navigation.navigate('RequestDetail', { requestId });
  };
  const onTap = useEffectEvent(open);
  const onArrival = useEffectEvent((arrived: Push) => isOnScreen(arrived) || setPush(arrived));

  useEffect(() => void registerForPush(t('notifications.channel')).catch(ignoreFailure), [t]);
  useEffect(() => onPushReceived((arrived) => onArrival(arrived)), []);
  // The navigator takes up its signed-in screens just after this mounts.
  useEffect(() => onPushOpened((tapped) => void setTimeout(() => onTap(tapped))), []);
  useEffect(() => {
    const hiding = push ? setTimeout(() => setPush(null), SHOWN_FOR_MS) : undefined;
    return () => clearTimeout(hiding);
  }, [push]);

  return (
    push && (
      <Banner icon="bell-outline" text={referenceOnOwnLine(push.text)} onOpen={() => open(push)}>
        <IconButton icon="close" label={t('app.close')} onPress={() => setPush(null)} />
      </Banner>
    )
  );
}
