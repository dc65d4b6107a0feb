import { useWords } from '../../i18n/words';

export function useBiometricPrompt() {
  const { t } = useWords();
  return { message: t('signIn.biometrics'), cancel: t('app.cancel') };
}
