import { notificationTitle } from '@complaints/contracts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { askToNotify, usePushes } from '../../application/tracking/pushes';
import { useProfile } from '../../application/session/profile';
import { setTextAlerts } from '../../application/signIn/textAlerts';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { FailureNotice, Notice } from '../../components/Notice';
import { referenceOnOwnLine } from '../../domain/textDirection';
import { useTranslation } from '../../i18n/translation';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { useAction } from '../shared/useAction';
import { useSpoken } from '../shared/useSpoken';

/** Gives the reason before the system asks, and goes once that is answered. */
export function NotificationOffer() {
  const { t } = useTranslation();
  const askable = usePushes(({ permission, asked }) => permission === 'askable' && !asked);
  if (!askable) return null;
  return (
    <Panel style={styles.offer}>
      <AppText role="heading" size="strong">
        {t('offers.notifyTitle')}
      </AppText>
      <AppText size="compact">{t('offers.notifyReason')}</AppText>
      <ActionButton
        look="outlined"
        icon="bell-outline"
        label={t('offers.allow')}
        onPress={askToNotify}
      />
    </Panel>
  );
}

/** Shown until the account has an answer, and never in the way of going on without one. */
export function TextOffer({ refNo }: Readonly<{ refNo: string }>) {
  const { t, language } = useTranslation();
  const { fill } = usePaletteStyles();
  const choice = useProfile(({ user }) => user?.textAlerts ?? null);
  const [asking] = useState(choice === null);
  const accepting = useAction(() => setTextAlerts(true));
  const declining = useAction(() => setTextAlerts(false));
  const outcome =
    asking && choice !== null ? t(choice ? 'offers.textsOn' : 'offers.textsOff') : null;
  useSpoken(outcome);
  if (choice !== null) return outcome && <Notice text={outcome} />;
  return (
    <Panel style={styles.offer}>
      <AppText role="heading" size="strong">
        {t('offers.textTitle')}
      </AppText>
      <AppText size="compact">{t('offers.textBody')}</AppText>
      <Panel style={[styles.sample, fill.field]}>
        <AppText size="compact">{referenceOnOwnLine(notificationTitle(refNo, language))}</AppText>
      </Panel>
      <Row wrap>
        <ActionButton
          look="outlined"
          label={t('offers.yes')}
          busy={accepting.busy}
          disabled={declining.busy}
          onPress={accepting.run}
        />
        <ActionButton
          look="outlined"
          label={t('offers.no')}
          busy={declining.busy}
          disabled={accepting.busy}
          onPress={declining.run}
        />
      </Row>
      <FailureNotice {...(declining.failure ? declining : accepting)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 8 },
  sample: { alignSelf: 'flex-start', maxWidth: '100%', padding: 10, borderTopStartRadius: 4 },
});
