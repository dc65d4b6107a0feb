import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useConnection } from '../../application/connection';
import { isRooted } from '../../application/deviceActions';
import { saveAllDrafts, useDrafts } from '../../application/drafts';
import { ActionButton, GlyphButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Grow, Row, Tap } from '../../components/layout';
import { announce } from '../../device/screenReader';
import { ignoreFailure } from '../../domain/failure';
import { useWords } from '../../i18n/words';
import { GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ glyph: GlyphName; text: string; onOpen?(): void; children?: ReactNode }>;

export function Banner({ glyph, text, onOpen, children }: Props) {
  const { t } = useWords();
  useEffect(() => announce(text), [text]);
  const words = (
    <Copy size="tag" tone={onOpen ? 'action' : 'ink'}>
      {text}
    </Copy>
  );
  return (
    <Row style={[styles.banner, { backgroundColor: usePalette().field }]}>
      <Glyph name={glyph} tone="attention" />
      <Grow>
        {onOpen ? (
          <Tap aria-label={`${t('files.open')}: ${text}`} onPress={onOpen}>
            {words}
          </Tap>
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
  const { t } = useWords();
  const online = useConnection((connection) => connection.online);
  const saveFailed = useDrafts(({ unsaved }) => unsaved.length > 0);
  const [rooted, setRooted] = useState(false);
  useEffect(() => void isRooted().then(setRooted), []);
  return (
    <>
      {!online && <Banner glyph="cloud-off-outline" text={t('app.offline')} />}
      {saveFailed && (
        <Banner glyph="alert-outline" text={t('app.notSaved')}>
          <ActionButton
            look="plain"
            label={t('app.retry')}
            onPress={() => saveAllDrafts().catch(ignoreFailure)}
          />
        </Banner>
      )}
      {rooted && (
        <Banner glyph="alert-outline" text={t('app.rooted')}>
          <GlyphButton glyph="close" label={t('app.close')} onPress={() => setRooted(false)} />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: GUTTER, paddingVertical: 6 } });
