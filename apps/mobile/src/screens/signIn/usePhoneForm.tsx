import { formatPhone, looksLikeMobile } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { SentCode } from '../../application/signIn/challenge';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useScrollIntoView } from '../../components/PageScroller';
import { useTranslation } from '../../i18n/translation';
import { useShortForm, type ShortFormSetup } from '../shared/useShortForm';

type QuestionProps = Readonly<{ phone: string; onYes(): void; onNo(): void }>;

/** On the page, since a dialog could escape the capture block. */
function NumberQuestion({ phone, onYes, onNo }: QuestionProps) {
  const { t } = useTranslation();
  const question = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useEffect(() => {
    Keyboard.dismiss();
    scrollIntoView(question.current);
  }, [scrollIntoView]);
  return (
    <View ref={question} collapsable={false}>
      <Notice tone="attention" text={t('signIn.isNumberRight')}>
        <AppText size="strong" typed centred>
          {formatPhone(phone)}
        </AppText>
        <ActionButton label={t('signIn.correctNumber')} onPress={onNo} />
        <ActionButton look="outlined" label={t('signIn.numberIsRight')} onPress={onYes} />
      </Notice>
    </View>
  );
}

type Setup<Value> = Pick<ShortFormSetup<Value>, 'initial' | 'read' | 'blame'> &
  Readonly<{ askForCode(value: Value, signal: AbortSignal): Promise<SentCode> }>;

/** A form that has a code texted to a typed number, after a question if it looks mistyped. */
export function usePhoneForm<Value extends { phone: string }>({
  askForCode,
  ...setup
}: Setup<Value>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [doubted, setDoubted] = useState<string | null>(null);
  const confirmed = useRef<string>(null);
  const { form, footer, submit } = useShortForm<Value>({
    ...setup,
    label: t('signIn.sendCode'),
    onChange: () => setDoubted(null),
    async send(value, signal) {
      const { phone } = value;
      if (!looksLikeMobile(phone) && phone !== confirmed.current) setDoubted(phone);
      else navigation.navigate('VerifyCode', await askForCode(value, signal));
    },
  });

  function correct() {
    setDoubted(null);
    form.setFocus('phone');
  }

  function insist() {
    confirmed.current = doubted;
    setDoubted(null);
    void submit();
  }

  if (!doubted) return { form, footer };
  return { form, footer: <NumberQuestion phone={doubted} onNo={correct} onYes={insist} /> };
}
