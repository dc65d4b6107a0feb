import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { openInOtherApp, type FileInfo } from '../../application/tracking/viewFiles';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Delayed } from '../../components/Delayed';
import { Touchable } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { isImage } from '../../domain/fileKinds';
import { useTranslation } from '../../i18n/translation';
import { TransferProgress } from '../outbox/TransferProgress';
import { useScreenAction } from '../shared/useScreenAction';
import { FileLine } from './FileLine';

export function SentFile({ file }: Readonly<{ file: FileInfo }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [warning, setWarning] = useState(false);
  const opening = useScreenAction((signal) => openInOtherApp(file, signal));
  const open = () =>
    isImage(file) ? navigation.navigate('ImageViewer', { file }) : setWarning(true);
  return (
    <>
      <Touchable aria-label={`${t('files.open')}: ${file.fileName}`} onPress={open}>
        <FileLine file={file} />
      </Touchable>
      {opening.busy && (
        <Delayed>
          <TransferProgress file={file} label="outbox.downloading" />
        </Delayed>
      )}
      <FailureNotice {...opening} />
      {warning && (
        <ConfirmDialog
          action={t('files.open')}
          body={t('files.leavesApp')}
          onConfirm={opening.run}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
