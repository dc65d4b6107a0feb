import { useProfile } from '../../application/profile';
import { Fact } from '../../components/Fact';
import { Panel } from '../../components/layout';
import { Page } from '../../components/Page';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';

export function MyDetailsScreen({ navigation }: ScreenProps<'MyDetails'>) {
  const { t, moment } = useWords();
  const { user } = useProfile();
  return (
    <Page title={t('account.profile')} onBack={navigation.goBack}>
      {user && (
        <Panel>
          <Fact label={t('signIn.fullName')} value={user.fullName} />
          <Fact label={t('signIn.nationalId')} value={user.nationalId ?? t('filing.notGiven')} />
          <Fact label={t('signIn.phone')} value={user.phone} />
          <Fact label={t('account.since')} value={moment(user.createdAt)} />
        </Panel>
      )}
    </Page>
  );
}
