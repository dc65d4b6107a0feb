import { services } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';

import { refresh, useSyncState } from '../../application/tracking/pull';
import { useRequests } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { OnceOpen } from '../shared/OnceOpen';
import { DraftRow } from '../filing/DraftRow';
import { RequestRow } from './RequestRow';
import { SyncState } from './SyncState';

const renderRow = ({ item }: { item: TrackedRequest }) => <RequestRow request={item} />;

export function RequestListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useRequests();
  const synced = useSyncState().state !== 'neverSynced';
  const empty = (
    <IllustratedMessage
      picture="services"
      title={t('tracking.empty')}
      body={t('tracking.emptyBody')}
    >
      <ActionButton
        label={t('filing.title')}
        onPress={() => navigation.navigate('Tabs', { screen: 'New' })}
      />
    </IllustratedMessage>
  );
  return (
    <Page title={t('tabs.Requests')} fixed>
      <PagedList
        data={items}
        renderItem={renderRow}
        refreshing={false}
        onRefresh={refresh}
        ListHeaderComponent={
          <>
            <OnceOpen>
              <SyncState />
            </OnceOpen>
            {services.map((service) => (
              <DraftRow key={service} service={service} />
            ))}
          </>
        }
        ListEmptyComponent={synced ? empty : null}
      />
    </Page>
  );
}
