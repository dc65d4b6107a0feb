import { StyleSheet, View } from 'react-native';

import { useFilingDraft } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Footnote } from '../../components/Notice';
import { useTranslation } from '../../i18n/translation';
import { FileAdder } from '../files/FileAdder';
import { DraftFileRow } from '../outbox/DraftFileRow';
import { PickNotices } from '../outbox/PickNotices';
import { StepPage, type StepProps } from './StepPage';

type Props = StepProps & Readonly<{ fromReview: boolean; onDone(): void }>;

export function AttachmentsStep({ service, onBack, fromReview, onDone }: Props) {
  const { t } = useTranslation();
  const files = useFilingDraft(service, (draft) => draft?.files);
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
      <PickNotices draftKey={service} />
      {files?.map((file) => (
        <DraftFileRow key={file.id} file={file} />
      ))}
      <Footnote icon="lock-outline" text={t('files.location')} />
    </StepPage>
  );
}

const styles = StyleSheet.create({ adding: { gap: 8 } });
