import type { Notification } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';

import { loadOlderNotifications, useNotifications } from '../../application/notifications';
import { useRequests } from '../../application/requests';
import { Copy } from '../../components/Copy';
import { Glyph } from '../../components/Glyph';
import { Grow, Panel, Row, Tap } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { Poster } from '../../components/Poster';
import { referenceOnOwnLine } from '../../domain/textDirection';
import { useWords } from '../../i18n/words';
import { useAction } from '../shared/useAction';
import { SyncState } from './SyncState';
import { useListSync } from './useListSync';

function NotificationRow({ requestId, kind, titleAr, titleEn, read, at }: Notification) {
  const { t, either, moment } = useWords();
  const navigation = useNavigation();
  const service = useRequests(({ items }) => items.find(({ id }) => id === requestId)?.type);
  const title = referenceOnOwnLine(either(titleAr, titleEn));
  const about = [service && t(`service.${service}.name`), t(`notifications.${kind}`)];
  return (
    <Tap
      onPress={() =>
        navigation.navigate(kind === 'message' ? 'Chat' : 'RequestDetail', { requestId })
      }
    >
      <Panel>
        <Row>
          <Glyph
            name={kind === 'message' ? 'message-text-outline' : 'progress-clock'}
            tone={read ? 'mutedInk' : 'action'}
          />
          <Grow>
            <Copy size={read ? 'body' : 'strong'}>{title}</Copy>
            <Copy size="detail" tone="mutedInk">
              {`${about.filter(Boolean).join(' · ')}\n${moment(at)}`}
            </Copy>
            {!read && (
              <Copy size="tag" tone="action">
                {t('notifications.unread')}
              </Copy>
            )}
          </Grow>
        </Row>
      </Panel>
    </Tap>
  );
}

const renderRow = ({ item }: { item: Notification }) => <NotificationRow {...item} />;

export function NotificationsScreen() {
  const { t } = useWords();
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
          <Poster
            picture="tracking"
            title={t('notifications.empty')}
            body={t('notifications.emptyBody')}
          />
        }
      />
    </Page>
  );
}
