import { StyleSheet } from 'react-native';

import { useFilingDraft, useIsSubmitted } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Grow, Row } from '../../components/layout';
import { Footnote } from '../../components/Notice';
import { useTranslation } from '../../i18n/translation';
import { DraftFileRow } from '../outbox/DraftFileRow';
import { PickNotices } from '../outbox/PickNotices';
import { SubmitPanel } from '../outbox/SubmitPanel';
import type { Detour } from './DetailsStep';
import { ReviewAnswers } from './ReviewAnswers';
import { StepPage, type StepProps } from './StepPage';

type Props = StepProps & Readonly<{ onDetour(detour: Detour): void; onChangeFiles(): void }>;

export function ReviewStep({ service, onBack, onDetour, onChangeFiles }: Props) {
  const { t } = useTranslation();
  const draft = useFilingDraft(service, (whole) => whole);
  const locked = useIsSubmitted(service);
  if (!draft) return null;
  return (
    <StepPage
      step="review"
      service={service}
      onBack={onBack}
      footer={
        <SubmitPanel service={service} onFieldsRefused={(refused) => onDetour({ refused })} />
      }
    >
      <PickNotices draftKey={service} />
      <Footnote icon="eye-outline" text={t('filing.whoSees')} />
      <ReviewAnswers draft={draft} onChange={locked ? undefined : (focus) => onDetour({ focus })} />
      <Row wrap>
        <Grow style={styles.files}>
          <AppText role="heading" aria-level={3} size="strong">
            {t('filing.attachments')}
          </AppText>
          {draft.files.length === 0 && <AppText tone="mutedInk">{t('filing.noFiles')}</AppText>}
        </Grow>
        {!locked && (
          <ActionButton
            look="plain"
            label={t('filing.change')}
            about={t('filing.attachments')}
            onPress={onChangeFiles}
          />
        )}
      </Row>
      {draft.files.map((file) => (
        <DraftFileRow key={file.id} file={file} locked={locked} />
      ))}
    </StepPage>
  );
}

// With large text, Change moves below the heading instead of squeezing it.
const styles = StyleSheet.create({ files: { flexBasis: 'auto' } });
