import { services } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';

import { useOutbox } from '../../application/filing/drafts';
import { useRequests } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Page } from '../../components/Page';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { DraftRow } from '../filing/DraftRow';
import { NewestFirstList } from './NewestFirstList';
import { RequestRow } from './RequestRow';
import { RequestTheme } from './RequestTheme';

const renderRow = ({ item }: { item: TrackedRequest }) => (
  <RequestTheme request={item}>
    <RequestRow request={item} />
  </RequestTheme>
);

const Drafts = () => services.map((service) => <DraftRow key={service} service={service} />);

export function RequestListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useOutbox(({ drafts }) =>
    services.some((service) => drafts[service]?.updatedAt)
  );
  const empty = !hasDraft && (
    <IllustratedMessage
      picture="noRequests"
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
      <NewestFirstList
        items={useRequests()}
        renderItem={renderRow}
        ListHeaderComponent={Drafts}
        empty={empty}
      />
    </Page>
  );
}
