import { services, type RequestSummary } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';

import { refreshRequests, useRequests } from '../../application/requests';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { Poster } from '../../components/Poster';
import { useWords } from '../../i18n/words';
import { LoadState } from '../shared/LoadState';
import { OnceOpen } from '../shared/OnceOpen';
import { useAction } from '../shared/useAction';
import { useLoading } from '../shared/useLoading';
import { DraftRow } from './DraftRow';
import { RequestRow } from './RequestRow';
import { SyncState } from './SyncState';

const renderRow = ({ item }: { item: RequestSummary }) => <RequestRow request={item} />;

function FirstLoad() {
  return <LoadState {...useLoading(refreshRequests)} />;
}

export function RequestListScreen() {
  const { t } = useWords();
  const navigation = useNavigation();
  const items = useRequests((requests) => requests.items);
  const synced = useRequests(({ syncedAt }) => !!syncedAt);
  const pulling = useAction(refreshRequests);
  const empty = (
    <Poster picture="services" title={t('tracking.empty')} body={t('tracking.emptyBody')}>
      <ActionButton
        label={t('filing.title')}
        onPress={() => navigation.navigate('Tabs', { screen: 'New' })}
      />
    </Poster>
  );
  return (
    <Page title={t('tabs.Requests')} fixed>
      <PagedList
        data={items}
        renderItem={renderRow}
        refreshing={pulling.busy}
        onRefresh={pulling.run}
        ListHeaderComponent={
          <>
            <SyncState {...pulling} />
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
              <FirstLoad />
            </OnceOpen>
          )
        }
      />
    </Page>
  );
}
