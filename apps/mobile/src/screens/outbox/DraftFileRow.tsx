import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { removeFile } from '../../application/filing/draftFiles';
import { IconButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/layout';
import { announce } from '../../device/ui/screenReader';
import type { DraftFile } from '../../domain/drafts';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';
import { FileLine } from '../files/FileLine';
import { useSpoken } from '../shared/useSpoken';
import { TransferProgress } from './TransferProgress';

type Props = Readonly<{
  file: DraftFile;
  /** Its draft is in the outbox, which shows the progress of all its files together. */
  locked?: boolean;
}>;

export function DraftFileRow({ file, locked }: Props) {
  const { t } = useTranslation();
  const uploaded = file.uploadState === 'done';
  const [wasUploaded] = useState(uploaded);
  useSpoken(uploaded && !wasUploaded ? `${file.fileName}: ${t('files.uploaded')}` : null);

  const remove = () => {
    removeFile(file.id).catch(ignoreFailure);
    announce(`${file.fileName}: ${t('files.removed')}`);
  };
  return (
    <Panel style={styles.row}>
      <FileLine file={file}>
        {!locked && (
          <IconButton
            icon="close"
            label={`${t('files.remove')}: ${file.fileName}`}
            onPress={remove}
          />
        )}
      </FileLine>
      {file.passwordProtected && (
        <AppText size="detail" tone="attention">
          {t('outbox.passwordProtected')}
        </AppText>
      )}
      {uploaded && (
        <AppText size="tag" tone="action">
          {t('files.uploaded')}
        </AppText>
      )}
      {!uploaded && !locked && (
        <TransferProgress
          file={file}
          label={file.uploadState === 'pending' ? 'outbox.inLine' : 'files.uploading'}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { padding: 12, gap: 6 } });
