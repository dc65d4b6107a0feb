import type { Service } from '@complaints/contracts';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFilingDraft } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Footnote } from '../../components/Notice';
import { useScrollIntoView } from '../../components/PageScroller';
import { useTranslation } from '../../i18n/translation';
import { GUTTER } from '../../theme/metrics';
import { FileAdder } from '../files/FileAdder';
import { DraftFileRow } from '../outbox/DraftFileRow';
import { PickNotices } from '../outbox/PickNotices';
import { StepPage, type StepProps } from './StepPage';

/** On a small screen, or with large text, these are below the fold, so a new refusal is led to. */
function PickedFiles({ service }: Readonly<{ service: Service }>) {
  const { t } = useTranslation();
  const files = useFilingDraft(service, (draft) => draft?.files);
  const refusals = useFilingDraft(
    service,
    (draft) => draft?.pendingFiles.filter(({ refusal }) => refusal).length ?? 0
  );
  const list = useRef<View>(null);
  const refusalsSeen = useRef(refusals);
  const scrollIntoView = useScrollIntoView();
  useEffect(() => {
    if (refusals > refusalsSeen.current) scrollIntoView(list.current);
    refusalsSeen.current = refusals;
  }, [refusals, scrollIntoView]);
  return (
    <View ref={list} collapsable={false} style={styles.picked}>
      <PickNotices draftKey={service} />
      {files?.map((file) => (
        <DraftFileRow key={file.id} file={file} />
      ))}
      <Footnote icon="lock-outline" text={t('files.location')} />
    </View>
  );
}

type Props = StepProps & Readonly<{ fromReview: boolean; onDone(): void }>;

export function AttachmentsStep({ service, onBack, fromReview, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <StepPage
      step="attachments"
      service={service}
      onBack={onBack}
      footer={
        <ActionButton
          label={t(fromReview ? 'filing.backToReview' : 'app.continue')}
          onPress={onDone}
        />
      }
    >
      <View style={styles.adding}>
        <AppText>{t(`service.${service}.usefulFiles`)}</AppText>
        <AppText size="detail" tone="mutedInk">
          {t('files.rules')}
        </AppText>
        <FileAdder draftKey={service} />
      </View>
      <PickedFiles service={service} />
    </StepPage>
  );
}

const styles = StyleSheet.create({ adding: { gap: 8 }, picked: { gap: GUTTER } });
