import type { Message } from '@complaints/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import type { Question } from '../../domain/conversation';
import type { MessageDraft } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';
import { SentFile } from '../files/SentFile';
import { UnsentMessage } from '../outbox/UnsentMessage';

type Props = Readonly<{ mine?: boolean; from?: string; text: string; children: ReactNode }>;

function Bubble({ mine, from, text, children }: Props) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().actionTint;
  return (
    <Panel style={[styles.bubble, mine && { backgroundColor, alignSelf: 'flex-end' }]}>
      <AppText size="tag" tone="mutedInk">
        {from ?? t(mine ? 'chat.you' : 'chat.department')}
      </AppText>
      {text !== '' && (
        <AppText typed selectable>
          {text}
        </AppText>
      )}
      {children}
    </Panel>
  );
}

export function SentBubble({ message }: Readonly<{ message: Message }>) {
  const { t, moment } = useTranslation();
  const mine = message.senderRole === 'citizen';
  return (
    <Bubble mine={mine} text={message.body}>
      {message.attachments.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
      <Row wrap>
        <AppText size="detail" tone="mutedInk">
          {moment(message.sentAt)}
        </AppText>
        {mine && (
          <AppText size="detail" tone="mutedInk">
            {t('chat.sent')}
          </AppText>
        )}
      </Row>
    </Bubble>
  );
}

export function QuestionBubble({ question }: Readonly<{ question: Question }>) {
  const { t, moment } = useTranslation();
  return (
    <Bubble from={t('tracking.question')} text={question.note}>
      <AppText size="detail" tone="mutedInk">
        {moment(question.at)}
      </AppText>
    </Bubble>
  );
}

export function UnsentBubble({ draft }: Readonly<{ draft: MessageDraft }>) {
  return (
    <Bubble mine text={draft.text}>
      <UnsentMessage draft={draft} />
    </Bubble>
  );
}

const styles = StyleSheet.create({ bubble: { width: '88%', padding: 12, gap: 4 } });
