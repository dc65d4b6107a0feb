import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { announce } from '../device/ui/screenReader';
import type { Failure } from '../domain/failure';
import { failureText } from '../i18n/failureText';
import { useTranslation } from '../i18n/translation';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { AppIcon, type IconName } from './AppIcon';
import { Grow, Panel, Row } from './layout';

const icons = {
  mutedInk: 'information-outline',
  action: 'check-circle-outline',
  attention: 'alert-outline',
  alarm: 'alert-circle-outline',
} as const;

type Props = Readonly<{ text: string; tone?: keyof typeof icons; children?: ReactNode }>;

export function Notice({ text, tone = 'mutedInk', children }: Props) {
  useEffect(() => {
    if (tone !== 'mutedInk') announce(text);
  }, [text, tone]);
  return (
    <Panel style={styles.notice}>
      <Row>
        <AppIcon name={icons[tone]} tone={tone} />
        <Grow>
          <AppText tone={tone === 'alarm' ? tone : 'ink'}>{text}</AppText>
        </Grow>
      </Row>
      {children}
    </Panel>
  );
}

/** A quiet line that is worth knowing, and asks for nothing. */
export function Footnote({ icon, text }: Readonly<{ icon: IconName; text: string }>) {
  return (
    <Row style={styles.footnote}>
      <AppIcon name={icon} tone="mutedInk" size="small" />
      <AppText size="detail" tone="mutedInk">
        {text}
      </AppText>
    </Row>
  );
}

export type FailureProps = Readonly<{ failure: Failure | null | undefined; retry(): void }>;

/** The one way in which a failed action is shown. */
export function FailureNotice({ failure, retry }: FailureProps) {
  const translation = useTranslation();
  if (!failure || failure.code === 'cancelled') return null;
  return (
    <Notice tone="alarm" text={failureText(translation, failure)}>
      {failure.retryable && (
        <ActionButton look="outlined" label={translation.t('app.retry')} onPress={retry} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: 12 }, footnote: { columnGap: 8 } });
