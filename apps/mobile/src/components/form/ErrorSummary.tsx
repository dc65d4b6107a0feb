import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { moveFocusTo } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Grow, Panel, Row, Touchable } from '../layout';
import { useScrollIntoView } from '../PageScroller';
import type { TypedForm } from './useCheckedForm';

type Props = Readonly<{
  form: TypedForm;
  /** By field name, in the form's order. */
  labels: Record<string, string>;
  /** How often the form was refused. Each time moves focus here again. */
  attempt: number;
}>;

export function ErrorSummary({ form, labels, attempt }: Props) {
  const { t } = useTranslation();
  const borderColor = usePalette().alarm;
  const { errors } = useFormState({ control: form.control });
  const panel = useRef<View>(null);
  const summary = useRef<View>(null);
  const wrong = Object.entries(labels).filter(([name]) => errors[name]);
  const shown = attempt > 0 && wrong.length > 0;
  const scrollIntoView = useScrollIntoView();

  useEffect(() => {
    if (!shown) return;
    Keyboard.dismiss();
    scrollIntoView(panel.current);
    moveFocusTo(summary.current);
  }, [attempt, shown, scrollIntoView]);

  if (!shown) return null;
  return (
    <Panel ref={panel} style={[styles.summary, { borderColor }]}>
      <View ref={summary} accessible>
        <AppText role="heading" size="strong">
          {t('form.summary')}
        </AppText>
      </View>
      {wrong.map(([name, label]) => {
        const message = errors[name]?.message ?? '';
        return (
          <Touchable
            key={name}
            aria-label={`${label}: ${message}`}
            onPress={() => form.setFocus(name)}
            style={styles.entry}
          >
            <Row>
              <Grow>
                <AppText size="compact">{label}</AppText>
                <AppText size="tag" tone="alarm">
                  {message}
                </AppText>
              </Grow>
              <AppIcon name="chevron-right" tone="mutedInk" />
            </Row>
          </Touchable>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { borderWidth: 1, paddingVertical: 12, gap: 0 },
  entry: { paddingVertical: 6 },
});
