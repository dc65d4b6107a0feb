import { services, type RequestSummary } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';

import { useRequests } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { useTranslation } from '../../i18n/translation';
import { LoadState } from '../shared/LoadState';
import { OnceOpen } from '../shared/OnceOpen';
import { DraftRow } from '../filing/DraftRow';
import { RequestRow } from './RequestRow';
import { SyncState } from './SyncState';
import { useListSync } from './useListSync';

const renderRow = ({ item }: { item: RequestSummary }) => <RequestRow request={item} />;

export function RequestListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useRequests((requests) => requests.items);
  const synced = useRequests(({ syncedAt }) => !!syncedAt);
  const { sync, pullToRefresh } = useListSync();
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
        {...pullToRefresh}
        ListHeaderComponent={
          <>
            {(synced || items.length > 0) && <SyncState {...sync} />}
            {services.map((service) => (
              <DraftRow key={service} service={service} />
            ))}
          </>
        }
        ListEmptyComponent={
          synced ? (
            empty
          ) : (
            <OnceOpen>
              <LoadState {...sync} />
            </OnceOpen>
          )
        }
      />
    </Page>
  );
}
