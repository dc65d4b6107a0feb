import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { addFiles, type PickSource } from '../../application/filing/draftFiles';
import { ActionButton } from '../../components/ActionButton';
import { directionProps } from '../../device/ui/direction';
import { nameDialog } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import { GAP, GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { FileSourceButtons } from './FileAdder';

type Props = Readonly<{ draftKey: string; onClose(): void }>;

/** Render it only while open. It escapes the capture block, so it holds nothing personal. */
export function FileSourceSheet({ draftKey, onClose }: Props) {
  const { t, rtl } = useTranslation();
  const palette = usePalette();
  const sheet = useRef<BottomSheet>(null);
  const chosen = useRef<PickSource>(null);

  const choose = (source: PickSource) => {
    chosen.current ??= source;
    sheet.current?.close();
  };
  // iOS cannot present a picker until the sheet has gone.
  const finish = () => {
    if (chosen.current) void addFiles(draftKey, chosen.current);
    onClose();
  };
  return (
    <BottomSheet
      ref={sheet}
      enablePanDownToClose
      backgroundStyle={{ backgroundColor: palette.panel }}
      onClose={finish}
    >
      <View
        ref={(view) => nameDialog(view, t('chat.attach'))}
        style={styles.buttons}
        {...directionProps(rtl)}
      >
        <FileSourceButtons onChoose={choose} />
        <ActionButton look="plain" label={t('app.cancel')} onPress={() => sheet.current?.close()} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: GUTTER, gap: GAP },
});
