import type { Notification } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';

import { loadOlderNotifications, useNotifications } from '../../application/tracking/notifications';
import { useRequests } from '../../application/tracking/requests';
import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { referenceOnOwnLine } from '../../domain/textDirection';
import { useTranslation } from '../../i18n/translation';
import { useAction } from '../shared/useAction';
import { SyncState } from './SyncState';
import { useListSync } from './useListSync';

function NotificationRow({ requestId, kind, titleAr, titleEn, read, at }: Notification) {
  const { t, either, moment } = useTranslation();
  const navigation = useNavigation();
  const service = useRequests(({ items }) => items.find(({ id }) => id === requestId)?.type);
  const title = referenceOnOwnLine(either(titleAr, titleEn));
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

const renderRow = ({ item }: { item: Notification }) => <NotificationRow {...item} />;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const items = useNotifications((feed) => feed.items);
  const { sync, pullToRefresh } = useListSync();
  const older = useAction(loadOlderNotifications);
  return (
    <Page title={t('tabs.Notifications')} fixed>
      <PagedList
        data={items}
        renderItem={renderRow}
        {...pullToRefresh}
        onEndReached={older.run}
        ListHeaderComponent={<SyncState {...sync} />}
        ListFooterComponent={<FailureNotice {...older} />}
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
