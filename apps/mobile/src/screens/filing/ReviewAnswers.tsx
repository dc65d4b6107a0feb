import { serviceForms } from '@complaints/contracts';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { useContent } from '../../application/content';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { problemText } from '../../components/form/useCheckedForm';
import { Divider, Grow, Panel, Row } from '../../components/layout';
import type { FilingDraft } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { problemsFor } from '../../validation/readForm';
import { readServiceForm, uncheckedFields } from '../../validation/serviceForm';
import { useAnswers } from '../shared/useAnswers';

type Props = Readonly<{ draft: FilingDraft; onChange?(name: string): void }>;

/** Every answer of a draft, with a flag on each one that could not be sent as it is. */
export function ReviewAnswers({ draft: { service, values, refusal }, onChange }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const departments = useContent((content) => content.departments);
  const reading = readServiceForm(service, values, departments);
  const answers = useAnswers(
    service,
    reading.ok ? reading.value : uncheckedFields(service, values)
  );
  const problems = reading.ok
    ? problemsFor(serviceForms[service], refusal?.fields ?? {})
    : reading.problems;
  return (
    <Panel style={styles.panel}>
      {answers.map(({ name, kind, label, value }, index) => {
        const problem = problems[name];
        const withdrawn = problem?.code === 'choose' && !!values[name];
        return (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <Row wrap style={styles.answer}>
              <Grow style={kind === 'longText' ? styles.long : styles.short}>
                <AppText size="detail" tone="mutedInk">
                  {label}
                </AppText>
                {!withdrawn && <AppText typed>{value}</AppText>}
                {problem && (
                  <AppText size="strong" tone="alarm">
                    {withdrawn ? t('filing.noLongerOffered') : problemText(translation, problem)}
                  </AppText>
                )}
              </Grow>
              {onChange && (
                <ActionButton
                  look="plain"
                  label={t('filing.change')}
                  about={label}
                  onPress={() => onChange(name)}
                />
              )}
            </Row>
          </Fragment>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 2, gap: 0 },
  answer: { justifyContent: 'flex-end', paddingVertical: 10, rowGap: 0 },
  // Change moves below a long answer, or large text, instead of squeezing it.
  short: { minWidth: 160 },
  long: { minWidth: '100%' },
});
