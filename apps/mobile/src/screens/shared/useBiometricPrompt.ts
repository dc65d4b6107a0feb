import { useTranslation } from '../../i18n/translation';

export function useBiometricPrompt() {
  const { t } = useTranslation();
  return { message: t('signIn.biometrics'), cancel: t('app.cancel') };
}
