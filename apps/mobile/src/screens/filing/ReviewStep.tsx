import { StyleSheet } from 'react-native';

import { readFiling, useIsSubmitted } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { LabelledValue } from '../../components/LabelledValue';
import { Grow, Panel, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import type { FilingDraft } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { DraftFileRow } from '../outbox/DraftFileRow';
import { PickNotices } from '../outbox/PickNotices';
import { SubmitPanel } from '../outbox/SubmitPanel';
import { useAnswers } from '../shared/useAnswers';
import type { Detour } from './DetailsStep';

type Props = Readonly<{
  draft: FilingDraft;
  onDetour(detour: Detour): void;
  onChangeFiles(): void;
  onFailed(): void;
}>;

export function ReviewStep({ draft, onDetour, onChangeFiles, onFailed }: Props) {
  const { t } = useTranslation();
  const { service, files } = draft;
  const reading = readFiling(draft);
  const answers = useAnswers(service, reading.ok ? reading.value : {});
  const locked = useIsSubmitted(service);
  const changeLink = (about: string, onPress: () => void) =>
    !locked && (
      <ActionButton look="plain" label={t('filing.change')} about={about} onPress={onPress} />
    );

  return (
    <>
      <Panel>
        {answers.map(({ name, label, value }) => (
          <Row key={name} wrap style={styles.answer}>
            <Grow style={styles.fact}>
              <LabelledValue label={label} value={value} />
            </Grow>
            {changeLink(label, () => onDetour({ focus: name }))}
          </Row>
        ))}
      </Panel>
      <Row>
        <Grow>
          <AppText role="heading" size="strong">
            {t('filing.attachments')}
          </AppText>
        </Grow>
        {changeLink(t('filing.attachments'), onChangeFiles)}
      </Row>
      {files.length === 0 && <AppText tone="mutedInk">{t('filing.noFiles')}</AppText>}
      {files.map((file) => (
        <DraftFileRow key={file.id} draftKey={service} file={file} locked={locked} />
      ))}
      <PickNotices draftKey={service} />
      <Notice text={t('filing.whoSees')} />
      <SubmitPanel
        service={service}
        onFieldsRefused={(refused) => onDetour({ refused })}
        onChange={onFailed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: 'flex-start', rowGap: 0 },
  // With large text, Change moves below the answer instead of squeezing it.
  fact: { minWidth: 160 },
});
