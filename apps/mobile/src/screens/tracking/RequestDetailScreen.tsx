import { isOpen } from '@complaints/contracts';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRequest } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Grow, Row } from '../../components/layout';
import { ReferenceNumber } from '../../components/ReferenceNumber';
import { StatusChips } from '../../components/StatusChip';
import { unreadOf, type TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER, TOUCH } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { NotificationOffer } from '../news/UpdateOffers';
import { ServiceDrawing } from '../services/ServiceDrawing';
import { useRequestTitle } from '../services/useRequestTitle';
import { RequestPage } from './RequestPage';
import { RequestRecord } from './RequestRecord';
import { SaveCopyButton } from './SaveCopyButton';
import { SyncBar } from './SyncBar';
import { UnreadPrompt } from './UnreadPrompt';
import { useMarkRead } from './useMarkRead';
import { useUnsentNote } from './useUnsentNote';
import { WhatMattersNow } from './WhatMattersNow';

const keepPlace = { minIndexForVisible: 0 };

type Props = ScreenProps<'RequestDetail'>;

function RequestDetail({ request, navigation, route }: Props & { request: TrackedRequest }) {
  const { t } = useTranslation();
  const { id: requestId, type, status } = request;
  const { subject } = useRequestTitle(request);
  const unsent = useUnsentNote(requestId);
  const messages = unreadOf(request, 'message').length;
  const updates = unreadOf(request).length - messages;
  const openChat = () => navigation.navigate('Chat', { requestId }, { pop: true });

  // News is at the top. A tapped push gives new params, also to a screen that is already open.
  const scroller = useRef<ScrollView>(null);
  const [atTop, setAtTop] = useState(true);
  const goToTop = () => void scroller.current?.scrollTo({ y: 0, animated: false });
  useEffect(goToTop, [route.params]);
  useMarkRead(request, ({ kind }) => atTop && kind !== 'message' && request.events.length > 0);

  return (
    <>
      <Grow>
        <ScrollView
          ref={scroller}
          maintainVisibleContentPosition={keepPlace}
          onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < TOUCH)}
          scrollEventThrottle={16}
          contentContainerStyle={styles.content}
        >
          <Row>
            <ServiceDrawing service={type} />
            <Grow>
              {subject && (
                <AppText size="header" typed pageAligned>
                  {subject}
                </AppText>
              )}
              <ReferenceNumber size="compact" tone="mutedInk" pageAligned selectable>
                {request.refNo}
              </ReferenceNumber>
            </Grow>
          </Row>
          <StatusChips request={request} />
          <WhatMattersNow request={request} onReply={openChat} />
          {isOpen(status) && <NotificationOffer />}
          <SaveCopyButton request={request} />
          <RequestRecord request={request} />
        </ScrollView>
        {!atTop && updates > 0 && (
          <UnreadPrompt label={t('tracking.unread', { count: updates })} onPress={goToTop} />
        )}
      </Grow>
      <SyncBar />
      <View style={[styles.footer, usePaletteStyles().edge.divider]}>
        {unsent && (
          <AppText size="tag" tone={unsent.tone} centred>
            {unsent.text}
          </AppText>
        )}
        <ActionButton
          look={messages ? 'solid' : 'outlined'}
          icon="message-text-outline"
          label={t('tracking.openChat') + (messages ? ` (${messages})` : '')}
          onPress={openChat}
        />
      </View>
    </>
  );
}

export function RequestDetailScreen(props: Props) {
  const request = useRequest(props.route.params.requestId);
  return (
    <RequestPage request={request} title={useRequestTitle(request).name}>
      {request && <RequestDetail {...props} request={request} />}
    </RequestPage>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 4, gap: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 4, borderTopWidth: 1 },
});
