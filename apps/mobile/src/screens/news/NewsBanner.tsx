import { services } from '@complaints/contracts';
import { useNavigation, type NavigationContainerRef, type Route } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useOutbox } from '../../application/filing/drafts';
import { dismissJustFiled, useJustFiled } from '../../application/outbox/status';
import { onPushReceived, type Push } from '../../application/tracking/pushes';
import { useRequest } from '../../application/tracking/requests';
import { announce } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import type { StackRoutes } from '../../navigation/routes';
import { FloatingBanner, type BannerContent } from './FloatingBanner';

const SHOWN_FOR_MS = 8000;

export type FrontRoute = Route<string, { requestId?: string; service?: string } | undefined>;

type Navigator = Pick<NavigationContainerRef<StackRoutes>, 'navigate'>;

export function openPush(navigation: Navigator, { kind, requestId }: Push) {
  navigation.navigate(kind === 'message' ? 'Chat' : 'RequestDetail', { requestId }, { pop: true });
}

function usePush({ name, params }: FrontRoute): BannerContent | null {
  const navigation = useNavigation();
  const [push, setPush] = useState<Push | null>(null);
  const onClose = () => setPush(null);
  if (push && push.requestId === params?.requestId) onClose();
  const onArrival = useEffectEvent((arrived: Push) => {
    const elsewhere = arrived.requestId !== params?.requestId;
    if (elsewhere) setPush(arrived);
    // A chat speaks its own.
    if (elsewhere || name !== 'Chat') announce(arrived.text);
  });
  useEffect(() => onPushReceived((arrived) => onArrival(arrived)), []);
  useEffect(() => {
    const hiding = push ? setTimeout(() => setPush(null), SHOWN_FOR_MS) : undefined;
    return () => clearTimeout(hiding);
  }, [push]);
  return push && { text: push.text, onOpen: () => openPush(navigation, push), onClose };
}

function useFiled({ params }: FrontRoute): BannerContent | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filed = useRequest(useJustFiled().at(-1) ?? '');
  const seenId = filed?.id === params?.requestId && filed?.id;
  useEffect(() => void (seenId && dismissJustFiled(seenId)), [seenId]);
  // Its own form is about to turn into the confirmation.
  if (!filed || seenId || filed.type === params?.service) return null;
  return {
    text: `${t('notifications.filed')} ${filed.refNo}`,
    onOpen: () => navigation.navigate('Confirmation', { requestId: filed.id }),
    onClose: () => dismissJustFiled(filed.id),
  };
}

function useRefused({ params }: FrontRoute): BannerContent | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusals = useOutbox(
    useShallow(({ drafts }) => services.map((service) => drafts[service]?.refusal))
  );
  const [seen, setSeen] = useState(refusals);
  const service = services[refusals.findIndex((refusal) => refusal && !seen.includes(refusal))];
  const onClose = () => setSeen(refusals);
  if (!service) return null;
  if (service === params?.service) onClose();
  const onOpen = () => {
    // Another service's form may be open, and keeps its own state.
    navigation.navigate('Tabs', undefined, { pop: true });
    navigation.navigate('Filing', { service });
  };
  return { text: t('notifications.refused'), onOpen, onClose };
}

/** Tells of an update, or what became of Submit, anywhere but on that request's own screens. */
export function NewsBanner({ route }: Readonly<{ route: FrontRoute }>) {
  const [push, refused, filed] = [usePush(route), useRefused(route), useFiled(route)];
  // This stays until it is closed: the phone may have been put down during a long upload.
  const outcome = refused ?? filed;
  const spoken = outcome?.text;
  useEffect(() => void (spoken && announce(spoken)), [spoken]);
  const content = push ?? outcome;
  return content && <FloatingBanner {...content} besideBack={route.name !== 'Tabs'} />;
}
