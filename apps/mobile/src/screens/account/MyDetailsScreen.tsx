import { LabelledValue } from '../../components/LabelledValue';
import { Panel } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { useFreshProfile } from './useFreshProfile';

export function MyDetailsScreen({ navigation }: ScreenProps<'MyDetails'>) {
  const { t, day } = useTranslation();
  const { user, unchecked } = useFreshProfile();
  return (
    <Page title={t('account.profile')} onBack={navigation.goBack}>
      {user && (
        <Panel>
          <LabelledValue label={t('signIn.fullName')} value={user.fullName} />
          <LabelledValue
            label={t('signIn.nationalId')}
            value={user.nationalId ?? t('missing.answer')}
          />
          <LabelledValue label={t('signIn.phone')} value={user.phone} />
          <LabelledValue label={t('account.since')} value={day(user.createdAt)} />
        </Panel>
      )}
      {unchecked && <Notice text={t('account.profileUnchecked')} />}
    </Page>
  );
}
