import { StyleSheet } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Row, Touchable } from '../../components/layout';
import { ReferenceNumber } from '../../components/ReferenceNumber';
import { useTranslation } from '../../i18n/translation';
import { GAP, radii, TOUCH } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';

/** `text` may end in a reference. It names nobody, since it also shows where capture is allowed. */
export type BannerContent = Readonly<{ text: string; onOpen(): void; onClose(): void }>;

type Props = BannerContent & Readonly<{ besideBack: boolean }>;

/** Lies over the title, so that nothing moves. */
export function FloatingBanner({ text, besideBack, onOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [title = '', reference] = text.split(/ (?=R-)/);
  return (
    <Row style={[styles.banner, usePaletteStyles().fill.ink, besideBack && styles.besideBack]}>
      <Touchable aria-label={`${t('files.open')}: ${text}`} onPress={onOpen} style={styles.open}>
        <AppText size="tag" tone="onAction">
          {title}
        </AppText>
        {reference && (
          <ReferenceNumber size="detail" tone="onAction" pageAligned>
            {reference}
          </ReferenceNumber>
        )}
      </Touchable>
      <Touchable aria-label={t('app.close')} onPress={onClose} style={styles.close}>
        <AppIcon name="close" tone="onAction" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 4,
    start: 8,
    end: 8,
    columnGap: 0,
    borderRadius: radii.panel,
  },
  besideBack: { start: TOUCH + 4 },
  open: { flex: 1, paddingStart: GAP, paddingVertical: 4 },
  close: { alignItems: 'center' },
});
