import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useConnection } from '../../application/session/connection';
import { isRooted } from '../../application/deviceActions';
import { saveAllDrafts, useDrafts } from '../../application/filing/drafts';
import { ActionButton, IconButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { Grow, Row, Touchable } from '../../components/layout';
import { announce } from '../../device/ui/screenReader';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';
import { GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ icon: IconName; text: string; onOpen?(): void; children?: ReactNode }>;

export function Banner({ icon, text, onOpen, children }: Props) {
  const { t } = useTranslation();
  useEffect(() => announce(text), [text]);
  const words = (
    <AppText size="tag" tone={onOpen ? 'action' : 'ink'}>
      {text}
    </AppText>
  );
  return (
    <Row style={[styles.banner, { backgroundColor: usePalette().panel }]}>
      <AppIcon name={icon} tone="attention" />
      <Grow>
        {onOpen ? (
          <Touchable aria-label={`${t('files.open')}: ${text}`} onPress={onOpen}>
            {words}
          </Touchable>
        ) : (
          words
        )}
      </Grow>
      {children}
    </Row>
  );
}

/** What holds on every screen. */
export function AppBanners() {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const saveFailed = useDrafts(({ unsaved }) => unsaved.length > 0);
  const [rooted, setRooted] = useState(false);
  useEffect(() => void isRooted().then(setRooted), []);
  return (
    <>
      {!online && <Banner icon="cloud-off-outline" text={t('app.offline')} />}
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
