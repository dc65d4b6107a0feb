import { useProfile } from '../../application/session/profile';
import { LabelledValue } from '../../components/LabelledValue';
import { Panel } from '../../components/layout';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';

export function MyDetailsScreen({ navigation }: ScreenProps<'MyDetails'>) {
  const { t, moment } = useTranslation();
  const { user } = useProfile();
  return (
    <Page title={t('account.profile')} onBack={navigation.goBack}>
      {user && (
        <Panel>
          <LabelledValue label={t('signIn.fullName')} value={user.fullName} />
          <LabelledValue
            label={t('signIn.nationalId')}
            value={user.nationalId ?? t('filing.notGiven')}
          />
          <LabelledValue label={t('signIn.phone')} value={user.phone} />
          <LabelledValue label={t('account.since')} value={moment(user.createdAt)} />
        </Panel>
      )}
    </Page>
  );
}
