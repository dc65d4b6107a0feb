import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { moveFocusTo } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';
import { AppText } from '../AppText';
import { Panel, Touchable } from '../layout';
import type { TypedForm } from './useCheckedForm';

type Props = Readonly<{
  form: TypedForm;
  /** By field name, in the form's order. */
  labels: Record<string, string>;
  /** Each new attempt moves focus here again. */
  attempt: number;
}>;

export function ErrorSummary({ form, labels, attempt }: Props) {
  const { t } = useTranslation();
  const borderColor = usePalette().alarm;
  const { errors } = useFormState({ control: form.control });
  const summary = useRef<View>(null);
  const wrong = Object.keys(labels).filter((name) => errors[name]);
  const shown = wrong.length > 0;

  useEffect(() => {
    if (shown) moveFocusTo(summary.current);
  }, [attempt, shown]);

  if (!shown) return null;
  return (
    <Panel style={[styles.summary, { borderColor }]}>
      <View ref={summary} accessible>
        <AppText role="heading" size="strong">
          {t('form.summary')}
        </AppText>
      </View>
      {wrong.map((name) => (
        <Touchable key={name} onPress={() => form.setFocus(name)}>
          <AppText
            size="tag"
            tone="alarm"
            style={styles.entry}
          >{`${labels[name]?.replace(/[^?؟…]$/, '$&:')} ${errors[name]?.message}`}</AppText>
        </Touchable>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { borderWidth: 2, gap: 0 },
  entry: { textDecorationLine: 'underline', paddingVertical: 8 },
});
