import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { FileInfo } from '../../application/tracking/viewFiles';
import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Grow, Row } from '../../components/layout';
import { isImage } from '../../domain/fileKinds';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';
import { useImage } from './useImage';

type Props = Readonly<{ file: FileInfo; children?: ReactNode }>;

function Thumbnail({ file }: Props) {
  const { uri } = useImage(file, true);
  return uri ? (
    <Image source={{ uri }} resizeMethod="resize" style={[styles.picture, styles.paper]} />
  ) : (
    <AppIcon name="image-outline" tone="action" />
  );
}

export function FileLine({ file, children }: Props) {
  const { t } = useTranslation();
  const kilobytes = Math.ceil(file.sizeBytes / 1024);
  const documentIcon = file.mime.endsWith('pdf') ? 'file-pdf-box' : 'file-word-outline';
  return (
    <Row>
      <View aria-hidden style={[styles.picture, { backgroundColor: usePalette().actionTint }]}>
        {isImage(file) ? (
          <Thumbnail key={file.id} file={file} />
        ) : (
          <AppIcon name={documentIcon} tone="action" />
        )}
      </View>
      <Grow>
        <AppText typed pageAligned>
          {file.fileName}
        </AppText>
        <AppText size="detail" tone="mutedInk">
          {kilobytes < 1024
            ? t('files.kilobytes', { size: kilobytes })
            : t('files.megabytes', { size: (kilobytes / 1024).toFixed(1) })}
        </AppText>
      </Grow>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Black text on a transparent scan would vanish in the dark theme.
  paper: { backgroundColor: 'white' },
  picture: {
    width: 48,
    height: 48,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
