import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { useConnection } from '../../application/session/connection';
import { isRooted } from '../../application/deviceActions';
import { saveAllDrafts, useOutbox } from '../../application/filing/drafts';
import { ActionButton, IconButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { Grow, Row } from '../../components/layout';
import { announce } from '../../device/ui/screenReader';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';
import { GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const useOwnNotices = create(() => ({ count: 0 }));

/** For a screen that says by itself that it is offline, so that no banner pushes it down. */
export function useOwnOfflineNotice(): void {
  useFocusEffect(
    useCallback(() => {
      const add = (step: number) =>
        useOwnNotices.setState(({ count }) => ({ count: count + step }));
      add(1);
      return () => add(-1);
    }, [])
  );
}

type Props = Readonly<{ icon: IconName; text: string; children?: ReactNode }>;

function Banner({ icon, text, children }: Props) {
  useEffect(() => announce(text), [text]);
  return (
    <Row style={[styles.banner, { backgroundColor: usePalette().panel }]}>
      <AppIcon name={icon} tone="attention" />
      <Grow>
        <AppText size="tag">{text}</AppText>
      </Grow>
      {children}
    </Row>
  );
}

/** What holds on every screen. */
export function AppBanners() {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const toldBelow = useOwnNotices(({ count }) => count > 0);
  const saveFailed = useOutbox(({ unsaved }) => unsaved.length > 0);
  const [rooted, setRooted] = useState(false);
  useEffect(() => void isRooted().then(setRooted), []);
  return (
    <>
      {!online && !toldBelow && <Banner icon="cloud-off-outline" text={t('app.offline')} />}
      {saveFailed && (
        <Banner icon="alert-outline" text={t('app.notSaved')}>
          <ActionButton
            look="plain"
            label={t('app.retry')}
            onPress={() => saveAllDrafts().catch(ignoreFailure)}
          />
        </Banner>
      )}
      {rooted && (
        <Banner icon="alert-outline" text={t('app.rooted')}>
          <IconButton icon="close" label={t('app.close')} onPress={() => setRooted(false)} />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: GUTTER, paddingVertical: 6 } });
