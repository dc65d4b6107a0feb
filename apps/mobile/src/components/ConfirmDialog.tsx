import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type Text } from 'react-native';
import Modal from 'react-native-modal';

import { moveFocusTo } from '../device/ui/screenReader';
import { useTranslation } from '../i18n/translation';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Panel, Touchable } from './layout';

type Props = Readonly<{
  action: string;
  body: string;
  danger?: boolean;
  /** For where "Cancel" would read as the action itself. */
  dismissal?: string;
  onConfirm(): void;
  onClose(): void;
}>;

/** Render it only while open. It may escape the capture block, so it holds nothing personal. */
export function ConfirmDialog({ action, body, danger, dismissal, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const question = useRef<Text>(null);
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Modal
      isVisible
      aria-label={action}
      onModalShow={() => moveFocusTo(question.current)}
      animationIn="fadeIn"
      animationInTiming={1}
      // The library's own would close at the second tap of the two that opened the dialog.
      customBackdrop={
        <View style={styles.backdrop}>
          <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </View>
      }
      onBackButtonPress={onClose}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.fitted}
      >
        <Panel>
          <AppText ref={question}>{body}</AppText>
          <ActionButton label={action} danger={danger} onPress={confirm} />
          <ActionButton look="outlined" label={dismissal ?? t('app.cancel')} onPress={onClose} />
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  fitted: { flexGrow: 0 },
});
