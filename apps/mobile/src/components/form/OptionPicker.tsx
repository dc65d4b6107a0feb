import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announce, moveFocusTo } from '../../device/ui/screenReader';
import { searchByName } from '../../domain/optionSearch';
import type { Option } from '../../i18n/options';
import { useTranslation } from '../../i18n/translation';
import { GUTTER } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { usePalette } from '../../theme/palette';
import { AppText } from '../AppText';
import { AppIcon } from '../AppIcon';
import { InputBox, useBoxStyle } from '../InputBox';
import { Grow, Row, Touchable } from '../layout';
import { Page } from '../Page';

type Props = Readonly<{
  label: string;
  options: readonly Option[];
  value: string;
  wrong?: boolean;
  onChange(value: string): void;
}>;

function OptionLine({ option, chosen }: Readonly<{ option: Option; chosen?: boolean }>) {
  return (
    <Row>
      <Grow>
        <AppText tone={option.value ? 'ink' : 'mutedInk'}>{option.label}</AppText>
      </Grow>
      {chosen && <AppIcon name="check" tone="action" />}
      {option.detail && (
        <AppText typed tone="mutedInk" style={styles.detail}>
          {option.detail}
        </AppText>
      )}
    </Row>
  );
}

function OptionSearch({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props & Readonly<{ onClose(): void }>) {
  const { t } = useTranslation();
  const { edge } = usePaletteStyles();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => searchByName(options, (each) => [each.label, ...(each.aliases ?? [])]),
    [options]
  );
  const matches = search(query);
  const outcome = query && t('app.matches', { found: matches.length });
  useEffect(() => void (outcome && announce(outcome)), [outcome]);
  const pick = (option: Option) => {
    onChange(option.value);
    onClose();
  };
  return (
    <Modal aria-label={label} onRequestClose={onClose} statusBarTranslucent>
      <Grow style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: usePalette().ground }}>
        <Page title={t('form.choose')} onBack={onClose} fixed>
          <InputBox
            aria-label={t('app.search')}
            placeholder={t('app.search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <FlatList
            data={matches}
            ListHeaderComponent={query ? null : <AppText size="strong">{label}</AppText>}
            initialNumToRender={16}
            keyExtractor={(option) => option.value}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
            ListEmptyComponent={<AppText tone="mutedInk">{t('app.noMatches')}</AppText>}
            renderItem={({ item }) => (
              <Touchable onPress={() => pick(item)} style={[styles.option, edge.divider]}>
                <OptionLine option={item} chosen={item.value === value} />
              </Touchable>
            )}
          />
        </Page>
      </Grow>
    </Modal>
  );
}

/** Opens a full screen, since a sheet would escape the capture block. */
export function OptionPicker(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const opener = useRef<View>(null);
  useEffect(() => {
    const button = opener.current;
    if (open) return () => moveFocusTo(button);
  }, [open]);
  const chosen = props.options.find((option) => option.value === props.value);
  const shown = chosen ?? { value: '', label: t('form.choose') };
  return (
    <>
      <Touchable
        ref={opener}
        aria-label={`${props.label}: ${shown.label}`}
        onPress={() => setOpen(true)}
        style={useBoxStyle(props.wrong)}
      >
        <Row>
          <Grow>
            <OptionLine option={shown} />
          </Grow>
          <AppIcon name="chevron-down" tone="mutedInk" />
        </Row>
      </Touchable>
      {open && <OptionSearch {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { flexShrink: 0 },
  search: { marginHorizontal: GUTTER },
  option: { paddingVertical: 8, borderBottomWidth: 1 },
  list: { padding: GUTTER },
});
