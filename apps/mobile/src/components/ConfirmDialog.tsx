import Modal from 'react-native-modal';

import { useWords } from '../i18n/words';
import { ActionButton } from './ActionButton';
import { Copy } from './Copy';
import { Panel } from './layout';

type Props = Readonly<{
  action: string;
  body: string;
  danger?: boolean;
  onConfirm(): void;
  onClose(): void;
}>;

/** Render it only while open. It may escape the capture block, so it holds nothing personal. */
export function ConfirmDialog({ action, body, danger, onConfirm, onClose }: Props) {
  const { t } = useWords();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
    >
      <Panel>
        <Copy>{body}</Copy>
        <ActionButton label={action} danger={danger} onPress={confirm} />
        <ActionButton look="outlined" label={t('app.cancel')} onPress={onClose} />
      </Panel>
    </Modal>
  );
}
