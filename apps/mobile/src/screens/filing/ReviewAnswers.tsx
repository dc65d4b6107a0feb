import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../application/content';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { problemText } from '../../components/form/useCheckedForm';
import { Divider, Grow, Panel, Row } from '../../components/layout';
import type { FilingDraft } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { readServiceForm, uncheckedFields } from '../../validation/serviceForm';
import { useAnswers } from '../shared/useAnswers';

type Props = Readonly<{ draft: FilingDraft; onChange?(name: string): void }>;

/** Every answer of a draft, with a flag on each one that could not be sent as it is. */
export function ReviewAnswers({ draft: { service, values }, onChange }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const departments = useContent((content) => content.departments);
  const reading = readServiceForm(service, values, departments);
  const answers = useAnswers(
    service,
    reading.ok ? reading.value : uncheckedFields(service, values)
  );
  return (
    <Panel style={styles.panel}>
      {answers.map(({ name, label, value }, index) => {
        const problem = reading.ok ? undefined : reading.problems[name];
        const withdrawn = problem?.code === 'choose' && !!values[name];
        return (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <View style={styles.answer}>
              <Row style={styles.label}>
                <Grow>
                  <AppText size="detail" tone="mutedInk">
                    {label}
                  </AppText>
                </Grow>
                {onChange && (
                  <View style={styles.change}>
                    <ActionButton
                      look="plain"
                      label={t('filing.change')}
                      about={label}
                      onPress={() => onChange(name)}
                    />
                  </View>
                )}
              </Row>
              {!withdrawn && <AppText typed>{value}</AppText>}
              {problem && (
                <AppText size="strong" tone="alarm">
                  {withdrawn ? t('filing.noLongerOffered') : problemText(translation, problem)}
                </AppText>
              )}
            </View>
          </Fragment>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 2, gap: 0 },
  answer: { paddingVertical: 12 },
  label: { zIndex: 1 },
  // Its touch target reaches into the padding, so that the label stays close to its answer.
  change: { marginVertical: -12, marginEnd: -8 },
});
