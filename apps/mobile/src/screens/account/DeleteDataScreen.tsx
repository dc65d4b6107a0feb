import { askDeletion } from '../../application/signIn/credentials';
import { ActionButton } from '../../components/ActionButton';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenAction } from '../shared/useScreenAction';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>) {
  const { t } = useTranslation();
  const asking = useScreenAction(async (signal) =>
    navigation.navigate('VerifyCode', await askDeletion(signal))
  );
  return (
    <Page title={t('account.deletion')} onBack={navigation.goBack}>
      <Notice tone="attention" text={t('account.deletionBody')} />
      <FailureNotice {...asking} />
      <ActionButton danger label={t('signIn.sendCode')} busy={asking.busy} onPress={asking.run} />
      <ActionButton look="outlined" label={t('app.cancel')} onPress={navigation.goBack} />
    </Page>
  );
}
