import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useRequest, useRequests } from '../../application/tracking/requests';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { Page } from '../../components/Page';
import { ReferenceNumber } from '../../components/ReferenceNumber';
import { oldestFirst, type Update } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { GAP } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { useRequestTitle } from '../services/useRequestTitle';
import { NewestFirstList } from './NewestFirstList';
import { useStepOf } from './Timeline';

function NotificationRow({ requestId, kind, read, at }: Update) {
  const { t, moment } = useTranslation();
  const { fill, edge } = usePaletteStyles();
  const navigation = useNavigation();
  const request = useRequest(requestId);
  const { name, subject } = useRequestTitle(request);
  const stepOf = useStepOf();
  if (!request) return null;

  const event = request.events.find((each) => each.at === at);
  const { title, icon } = event
    ? stepOf(request, event)
    : ({
        title: t(kind === 'message' ? 'notifications.message' : 'step.unknown'),
        icon: { name: kind === 'message' ? 'message-text-outline' : 'bell-outline' },
      } as const);
  const screen = kind === 'message' ? 'Chat' : 'RequestDetail';
  return (
    <Touchable onPress={() => navigation.navigate(screen, { requestId })}>
      <Panel style={[styles.row, read ? [fill.ground, edge.divider] : edge.panel]}>
        <AppIcon {...icon} />
        <Grow>
          <Row wrap style={styles.spread}>
            <AppText size={read ? 'body' : 'strong'}>{title}</AppText>
            {!read && (
              <AppText size="tag" tone="progress">
                {t('notifications.unread')}
              </AppText>
            )}
          </Row>
          <AppText size="compact">{subject ? `${name} · \u2068${subject}\u2069` : name}</AppText>
          <Row wrap style={styles.spread}>
            <ReferenceNumber size="detail" tone="mutedInk">
              {request.refNo}
            </ReferenceNumber>
            <AppText size="detail" tone="mutedInk">
              {moment(at)}
            </AppText>
          </Row>
        </Grow>
      </Panel>
    </Touchable>
  );
}

const renderRow = ({ item }: { item: Update }) => <NotificationRow {...item} />;

const byTime = oldestFirst<Update>(({ at }) => at);

export function NotificationsScreen() {
  const { t } = useTranslation();
  const requests = useRequests();
  const items = useMemo(() => {
    const all = requests.flatMap(({ notifications }) => notifications);
    return all.sort(byTime).reverse();
  }, [requests]);
  const empty = (
    <IllustratedMessage
      picture="noNotifications"
      title={t('notifications.empty')}
      body={t('notifications.emptyBody')}
    />
  );
  return (
    <Page title={t('tabs.Notifications')} fixed>
      <NewestFirstList items={items} renderItem={renderRow} empty={empty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: GAP, borderWidth: 1 },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
