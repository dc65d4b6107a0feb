import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { announce } from '../device/screenReader';
import type { Failure } from '../domain/failure';
import { failureText } from '../i18n/failureText';
import { useWords } from '../i18n/words';
import { ActionButton } from './ActionButton';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Grow, Panel, Row } from './layout';

const glyphs = {
  mutedInk: 'information-outline',
  action: 'check-circle-outline',
  attention: 'alert-outline',
  alarm: 'alert-circle-outline',
} as const;

type Props = Readonly<{ text: string; tone?: keyof typeof glyphs; children?: ReactNode }>;

export function Notice({ text, tone = 'mutedInk', children }: Props) {
  useEffect(() => {
    if (tone !== 'mutedInk') announce(text);
  }, [text, tone]);
  return (
    <Panel style={styles.notice}>
      <Row>
        <Glyph name={glyphs[tone]} tone={tone} />
        <Grow>
          <Copy tone={tone === 'alarm' ? tone : 'ink'}>{text}</Copy>
        </Grow>
      </Row>
      {children}
    </Panel>
  );
}

export type FailureProps = Readonly<{ failure: Failure | null | undefined; retry(): void }>;

/** The one way in which a failed action is shown. */
export function FailureNotice({ failure, retry }: FailureProps) {
  const words = useWords();
  if (!failure || failure.code === 'cancelled') return null;
  return (
    <Notice tone="alarm" text={failureText(words, failure)}>
      {failure.passing && (
        <ActionButton look="outlined" label={words.t('app.retry')} onPress={retry} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: 12 } });
