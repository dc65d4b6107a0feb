import { chatBlock, countCharacters, limits, tidyText } from '@complaints/contracts';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import {
  beginMessage,
  editMessage,
  sendMessage,
  useComposedMessage,
} from '../../application/outbox/messages';
import { IconButton } from '../../components/ActionButton';
import { InputBox } from '../../components/InputBox';
import { Row } from '../../components/layout';
import { LengthCounter } from '../../components/LengthCounter';
import { Footnote, Notice } from '../../components/Notice';
import { moveFocusTo } from '../../device/ui/screenReader';
import { isPreparing } from '../../domain/drafts';
import { asFailure, type Failure } from '../../domain/failure';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { DraftFileRow } from '../outbox/DraftFileRow';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { NotQueuedNotice } from '../outbox/NotQueuedNotice';
import { PickNotices } from '../outbox/PickNotices';

export function Composer({ request }: Readonly<{ request: TrackedRequest }>) {
  const { t } = useTranslation();
  const [attaching, setAttaching] = useState(false);
  const box = useRef<TextInput>(null);
  const tray = useRef<ScrollView>(null);
  const draft = useComposedMessage(request.id);
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => beginMessage(request.id), [request.id]);
  if (!draft) return null;

  const block = chatBlock(request);
  const length = countCharacters(tidyText(draft.text));
  const tooMany = draft.files.length > limits.filesPerMessage;
  const hasContent = length + draft.files.length > 0 || isPreparing(draft);
  const sendable = !block && hasContent && !tooMany && length <= limits.messageLength;
  // They are listed first, and the files may have been scrolled past them.
  const showRefusals = () =>
    draft.pendingFiles.some(({ refusal }) => refusal) &&
    tray.current?.scrollTo({ y: 0, animated: false });
  const openSheet = () => {
    Keyboard.dismiss();
    setAttaching(true);
  };
  // The button just pressed goes or is disabled, and would take the screen reader's place with it.
  const closeSheet = () => {
    setAttaching(false);
    moveFocusTo(box.current);
  };
  const send = () => {
    moveFocusTo(box.current);
    setFailure(null);
    sendMessage(draft.id).catch((error) => setFailure(asFailure(error)));
  };
  return (
    <View style={styles.composer}>
      <ScrollView
        ref={tray}
        onContentSizeChange={showRefusals}
        keyboardShouldPersistTaps="handled"
        style={styles.tray}
        contentContainerStyle={styles.files}
      >
        {block && <Footnote icon="lock-outline" text={t(`failure.${block}`)} />}
        <NotQueuedNotice failure={failure} />
        {tooMany && (
          <Notice tone="alarm" text={t('outbox.tooManyFiles', { limit: limits.filesPerMessage })} />
        )}
        <PickNotices draftKey={draft.id} />
        {draft.files.map((file) => (
          <DraftFileRow key={file.id} file={file} />
        ))}
      </ScrollView>
      {attaching && !block && <FileSourceSheet draftKey={draft.id} onClose={closeSheet} />}
      <Row style={styles.row}>
        <IconButton
          icon="paperclip"
          label={t('chat.attach')}
          disabled={!!block}
          onPress={openSheet}
        />
        <InputBox
          ref={box}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          multiline={!block || length > 0}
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
  files: { gap: 8, paddingHorizontal: 8 },
  row: { columnGap: 4 },
  box: { flex: 1, maxHeight: 140 },
});
