import {
  useNavigation,
  type NavigationContainerRef,
  type NavigationRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { onPushReceived, type Push } from '../../application/tracking/pushes';
import { dismissJustFiled, useJustFiled } from '../../application/outbox/status';
import { useRequest } from '../../application/tracking/requests';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Row, Touchable } from '../../components/layout';
import { ReferenceNumber } from '../../components/ReferenceNumber';
import { announce } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import type { StackRoutes } from '../../navigation/routes';
import { GAP, radii, TOUCH } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';

const SHOWN_FOR_MS = 8000;

export type FrontRoute = NavigationRoute<StackRoutes, keyof StackRoutes>;

export function openPush(
  navigation: Pick<NavigationContainerRef<StackRoutes>, 'navigate'>,
  { kind, requestId }: Push
) {
  navigation.navigate(kind === 'message' ? 'Chat' : 'RequestDetail', { requestId }, { pop: true });
}

type BannerProps = Readonly<{
  route: FrontRoute;
  /** It ends in a reference. */
  text: string;
  onOpen(): void;
  onClose(): void;
}>;

/** Lies over the title, and leaves Back free. */
function FloatingBanner({ route, text, onOpen, onClose }: BannerProps) {
  const { t } = useTranslation();
  const [title = '', reference = ''] = text.split(/ (?=R-)/);
  return (
    <Row
      style={[
        styles.banner,
        usePaletteStyles().fill.ink,
        route.name !== 'Tabs' && styles.besideBack,
      ]}
    >
      <Touchable aria-label={`${t('files.open')}: ${text}`} onPress={onOpen} style={styles.open}>
        <AppText size="tag" tone="onAction">
          {title}
        </AppText>
        <ReferenceNumber size="detail" tone="onAction" pageAligned>
          {reference}
        </ReferenceNumber>
      </Touchable>
      <Touchable aria-label={t('app.close')} onPress={onClose} style={styles.close}>
        <AppIcon name="close" tone="onAction" />
      </Touchable>
    </Row>
  );
}

/** Tells of an update, or that a request is filed, anywhere but on that request's own screens. */
export function NewsBanner({ route }: Readonly<{ route: FrontRoute }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown: { requestId?: string; service?: string } = { ...(route.params as object) };

  const [push, setPush] = useState<Push | null>(null);
  if (push && push.requestId === shown.requestId) setPush(null);
  const onArrival = useEffectEvent((arrived: Push) => {
    // A chat speaks its own.
    if (route.name !== 'Chat' || arrived.requestId !== shown.requestId) announce(arrived.text);
    if (arrived.requestId !== shown.requestId) setPush(arrived);
  });
  useEffect(() => onPushReceived((arrived) => onArrival(arrived)), []);
  useEffect(() => {
    const hiding = push ? setTimeout(() => setPush(null), SHOWN_FOR_MS) : undefined;
    return () => clearTimeout(hiding);
  }, [push]);

  // This one stays until it is closed: the phone may have been put down during a long upload.
  const filed = useRequest(useJustFiled().at(-1) ?? '');
  const seenId = filed?.id === shown.requestId && filed?.id;
  // Its own form is about to turn into the confirmation.
  const filedText =
    filed &&
    !seenId &&
    filed.type !== shown.service &&
    `${t('notifications.filed')} ${filed.refNo}`;
  useEffect(() => void (seenId && dismissJustFiled(seenId)), [seenId]);
  useEffect(() => void (filedText && announce(filedText)), [filedText]);

  if (push) {
    const open = () => openPush(navigation, push);
    return (
      <FloatingBanner route={route} text={push.text} onOpen={open} onClose={() => setPush(null)} />
    );
  }
  if (!filedText) return null;
  const open = () => navigation.navigate('Confirmation', { requestId: filed.id });
  return (
    <FloatingBanner
      route={route}
      text={filedText}
      onOpen={open}
      onClose={() => dismissJustFiled(filed.id)}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 4,
    start: 8,
    end: 8,
    columnGap: 0,
    borderRadius: radii.panel,
  },
  besideBack: { start: TOUCH + 4 },
  open: { flex: 1, paddingStart: GAP, paddingVertical: 4 },
  close: { alignItems: 'center' },
});
