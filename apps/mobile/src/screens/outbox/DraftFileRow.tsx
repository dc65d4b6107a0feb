import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeFile } from '../../application/filing/draftFiles';
import { retryUpload, useUploads } from '../../application/outbox/uploads';
import { ActionButton, IconButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/layout';
import { announce } from '../../device/ui/screenReader';
import type { DraftFile } from '../../domain/drafts';
import { ignoreFailure } from '../../domain/failure';
import { failureText } from '../../i18n/failureText';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';
import { FileLine } from '../files/FileLine';

type Props = Readonly<{ draftKey: string; file: DraftFile; locked?: boolean }>;

export function DraftFileRow({ draftKey, file, locked }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const backgroundColor = usePalette().action;
  const failure = useUploads(({ failures }) => failures[file.id]);
  const percent = useUploads(({ active }) =>
    active?.fileId === file.id ? Math.round(active.progress * 100) : null
  );
  const outcome = file.uploaded
    ? t('files.uploaded')
    : failure && failureText(translation, failure);

  const spoken = useRef(outcome);
  useEffect(() => {
    if (outcome && outcome !== spoken.current) announce(`${file.fileName}: ${outcome}`);
    spoken.current = outcome;
  }, [outcome, file.fileName]);

  const remove = () => {
    removeFile(draftKey, file.id).catch(ignoreFailure);
    announce(`${file.fileName}: ${t('files.removed')}`);
  };
  return (
    <Panel style={styles.row}>
      <FileLine file={file} thumbnail>
        {!locked && (
          <IconButton
            icon="close"
            label={`${t('files.remove')}: ${file.fileName}`}
            onPress={remove}
          />
        )}
      </FileLine>
      <AppText size="tag" tone={failure ? 'alarm' : 'action'}>
        {outcome ?? (percent === null ? t('files.waiting') : t('files.uploading', { percent }))}
      </AppText>
      {percent !== null && <View style={[styles.bar, { backgroundColor, width: `${percent}%` }]} />}
      {failure && (
        <ActionButton
          look="outlined"
          label={t('app.retry')}
          about={file.fileName}
          onPress={() => retryUpload(file.id)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { padding: 12, gap: 4 },
  bar: { height: 4, borderRadius: 2 },
});
