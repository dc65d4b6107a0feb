import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import type { ChatEntry } from '../../domain/conversation';
import { useTranslation, type TranslationKey } from '../../i18n/translation';
import { GAP } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { SentFile } from '../files/SentFile';
import { UnsentMessage } from '../outbox/UnsentMessage';

const senders: Partial<Record<ChatEntry['from'], TranslationKey>> = {
  citizen: 'chat.you',
  question: 'tracking.question',
  answer: 'tracking.answer',
};

export const senderOf = ({ from }: ChatEntry) => senders[from] ?? 'chat.department';

export function Bubble({ entry }: Readonly<{ entry: ChatEntry }>) {
  const { t, moment } = useTranslation();
  const { fill } = usePaletteStyles();
  const { from, text, files, at, unsent } = entry;
  const mine = from === 'citizen';
  const wide = files.length > 0 || !!unsent;
  return (
    <Panel
      style={[
        styles.bubble,
        mine ? [styles.mine, fill.actionTint] : styles.theirs,
        wide && styles.wide,
      ]}
    >
      <AppText size="tag" tone={from === 'question' ? 'attention' : 'mutedInk'}>
        {t(senderOf(entry))}
      </AppText>
      {text !== '' && (
        <AppText typed selectable>
          {text}
        </AppText>
      )}
      {files.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
      {unsent ? (
        <UnsentMessage key={unsent.id} draft={unsent} />
      ) : (
        <Row wrap>
          {(mine ? [moment(at), t('chat.sent')] : [moment(at)]).map((note) => (
            <AppText key={note} size="detail" tone="mutedInk">
              {note}
            </AppText>
          ))}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', marginBottom: 8, paddingHorizontal: GAP, paddingVertical: 8, gap: 2 },
  theirs: { alignSelf: 'flex-start', borderTopStartRadius: 4 },
  mine: { alignSelf: 'flex-end', borderTopEndRadius: 4 },
  wide: { width: '88%', gap: 6 },
});
