import {
  chatBlock,
  countCharacters,
  limits,
  tidyText,
  type RequestSummary,
} from '@complaints/contracts';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import {
  beginMessage,
  editMessage,
  sendMessage,
  useMessageDrafts,
} from '../../application/tracking/chat';
import { IconButton } from '../../components/ActionButton';
import { InputBox } from '../../components/InputBox';
import { Row } from '../../components/layout';
import { LengthCounter } from '../../components/LengthCounter';
import { Notice } from '../../components/Notice';
import { moveFocusTo } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import { DraftFileRow } from '../outbox/DraftFileRow';
import { FileAdder } from '../files/FileAdder';
import { PickNotices } from '../outbox/PickNotices';

export function Composer({ request }: Readonly<{ request: RequestSummary }>) {
  const { t } = useTranslation();
  const [attaching, setAttaching] = useState(false);
  const box = useRef<TextInput>(null);
  const [draft] = useMessageDrafts(request.id, 'composing');
  useEffect(() => beginMessage(request.id), [request.id]);
  if (!draft) return null;

  const block = chatBlock(request);
  const length = countCharacters(tidyText(draft.text));
  const sendable = !block && length <= limits.messageLength && length + draft.files.length > 0;
  // The button just pressed is about to go, and would take the screen reader's place with it.
  const closeTray = () => {
    setAttaching(false);
    moveFocusTo(box.current);
  };
  const send = () => {
    closeTray();
    void sendMessage(draft.id);
  };
  return (
    <View style={styles.composer}>
      <ScrollView style={styles.tray} contentContainerStyle={styles.files}>
        {block && <Notice text={t(`failure.${block}`)} />}
        {draft.files.map((file) => (
          <DraftFileRow key={file.id} draftKey={draft.id} file={file} />
        ))}
        <PickNotices draftKey={draft.id} />
        {attaching && !block && <FileAdder draftKey={draft.id} onChoose={closeTray} />}
      </ScrollView>
      <Row style={styles.row}>
        <IconButton
          icon={attaching ? 'chevron-down' : 'paperclip'}
          label={t('chat.attach')}
          disabled={!!block}
          onPress={() => setAttaching(!attaching)}
        />
        <InputBox
          ref={box}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          multiline
          readOnly={!!block}
          aria-disabled={!!block}
          value={draft.text}
          onChangeText={(text) => editMessage(draft.id, text)}
          style={styles.box}
        />
        <IconButton icon="send" label={t('chat.send')} disabled={!sendable} onPress={send} />
      </Row>
      {length > limits.messageLength / 2 && (
        <LengthCounter text={draft.text} limit={limits.messageLength} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Where room is short the tray gives way, never the message box.
  composer: { padding: 8, gap: 6, flexShrink: 1 },
  tray: { maxHeight: 280, flexGrow: 0, flexShrink: 1 },
  files: { gap: 8 },
  row: { columnGap: 4 },
  box: { flex: 1, maxHeight: 140 },
});
