import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { followRequest, useRequest } from '../../application/tracking/requests';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout';
import { ReferenceNumber } from '../../components/ReferenceNumber';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { useRequestTitle } from '../services/useRequestTitle';
import { RequestPage } from '../tracking/RequestPage';
import { useIsCopyWhole } from '../tracking/SyncBar';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** The page ends at the home bar, so nothing needs measuring, which goes wrong during a push. */
function useAboveKeyboard() {
  const { height } = useReanimatedKeyboardAnimation();
  const { bottom } = useSafeAreaInsets();
  return useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -height.value - bottom) }));
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { edge } = usePaletteStyles();
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const { name, subject } = useRequestTitle(request);
  const aboveKeyboard = useAboveKeyboard();
  // Only a whole copy knows the first unread message, so the list opens again once it is.
  const whole = useIsCopyWhole();
  useEffect(() => followRequest(requestId), [requestId]);
  return (
    <RequestPage request={request} title={t('chat.title')}>
      {request && (
        <Animated.View testID="chat" style={[styles.chat, aboveKeyboard]}>
          <Row wrap style={[styles.about, edge.divider]}>
            <AppText size="tag" typed numberOfLines={1}>
              {subject ?? name}
            </AppText>
            <ReferenceNumber size="detail" tone="mutedInk">
              {request.refNo}
            </ReferenceNumber>
          </Row>
          <MessageList key={String(whole)} request={request} />
          <Composer request={request} />
        </Animated.View>
      )}
    </RequestPage>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  about: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
    borderBottomWidth: 1,
  },
});
