import { notificationTitle } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';

import { refresh } from '../../application/tracking/pull';
import { useRequest, useRequests } from '../../application/tracking/requests';
import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { referenceOnOwnLine } from '../../domain/textDirection';
import { oldestFirst, type Update } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { SyncState } from './SyncState';

function NotificationRow({ requestId, kind, read, at }: Update) {
  const { t, language, moment } = useTranslation();
  const navigation = useNavigation();
  const { type: service, refNo = '' } = useRequest(requestId) ?? {};
  const title = referenceOnOwnLine(notificationTitle(refNo, language));
  const about = [service && t(`service.${service}.name`), t(`notifications.${kind}`)];
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(kind === 'message' ? 'Chat' : 'RequestDetail', { requestId })
      }
    >
      <Panel>
        <Row>
          <AppIcon
            name={kind === 'message' ? 'message-text-outline' : 'progress-clock'}
            tone={read ? 'mutedInk' : 'action'}
          />
          <Grow>
            <AppText size={read ? 'body' : 'strong'}>{title}</AppText>
            <AppText size="detail" tone="mutedInk">
              {`${about.filter(Boolean).join(' · ')}\n${moment(at)}`}
            </AppText>
            {!read && (
              <AppText size="tag" tone="action">
                {t('notifications.unread')}
              </AppText>
            )}
          </Grow>
        </Row>
      </Panel>
    </Touchable>
  );
}

const renderRow = ({ item }: { item: Update }) => <NotificationRow {...item} />;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const items = useRequests()
    .flatMap(({ notifications }) => notifications)
    .sort(oldestFirst(({ at }) => at))
    .reverse();
  return (
    <Page title={t('tabs.Notifications')} fixed>
      <PagedList
        data={items}
        renderItem={renderRow}
        refreshing={false}
        onRefresh={refresh}
        ListHeaderComponent={<SyncState />}
        ListEmptyComponent={
          <IllustratedMessage
            picture="tracking"
            title={t('notifications.empty')}
            body={t('notifications.emptyBody')}
          />
        }
      />
    </Page>
  );
}
