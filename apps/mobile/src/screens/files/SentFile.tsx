import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { openInOtherApp, type Viewable } from '../../application/tracking/viewFiles';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Touchable } from '../../components/layout';
import { isImage } from '../../domain/fileKinds';
import { useTranslation } from '../../i18n/translation';
import { LoadState } from '../shared/LoadState';
import { useAction } from '../shared/useAction';
import { FileLine } from './FileLine';

export function SentFile({ file }: Readonly<{ file: Viewable }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [warning, setWarning] = useState(false);
  const opening = useAction(() => openInOtherApp(file));
  const open = () =>
    isImage(file) ? navigation.navigate('ImageViewer', { file }) : setWarning(true);
  return (
    <>
      <Touchable aria-label={`${t('files.open')}: ${file.fileName}`} onPress={open}>
        <FileLine file={file} />
      </Touchable>
      {(opening.busy || opening.failure) && <LoadState {...opening} />}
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
