import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announce, moveFocusTo } from '../device/screenReader';
import { searchOver } from '../domain/search';
import type { Option } from '../i18n/options';
import { useWords } from '../i18n/words';
import { GUTTER } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { usePalette } from '../theme/palette';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { InputBox, useBoxStyle } from './InputBox';
import { Grow, Row, Tap } from './layout';
import { Page } from './Page';

type Props = Readonly<{
  label: string;
  options: readonly Option[];
  value: string;
  wrong?: boolean;
  onChange(value: string): void;
}>;

function OptionLine({ option }: Readonly<{ option: Option }>) {
  return (
    <Row>
      <Grow>
        <Copy>{option.label}</Copy>
      </Grow>
      {option.detail && (
        <Copy typed tone="mutedInk">
          {option.detail}
        </Copy>
      )}
    </Row>
  );
}

function OptionSearch({
  label,
  options,
  onChange,
  onClose,
}: Props & Readonly<{ onClose(): void }>) {
  const { t } = useWords();
  const { edge } = usePaint();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => searchOver(options, (each) => each.aliases ?? each.label),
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
            ListHeaderComponent={query ? null : <Copy size="strong">{label}</Copy>}
            initialNumToRender={16}
            keyExtractor={(option) => option.value}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
            ListEmptyComponent={<Copy tone="mutedInk">{t('app.noMatches')}</Copy>}
            renderItem={({ item }) => (
              <Tap onPress={() => pick(item)} style={[styles.option, edge.field]}>
                <OptionLine option={item} />
              </Tap>
            )}
          />
        </Page>
      </Grow>
    </Modal>
  );
}

/** Opens a full screen, since a sheet would escape the capture block. */
export function OptionPicker(props: Props) {
  const { t } = useWords();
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
      <Tap
        ref={opener}
        aria-label={`${props.label}: ${shown.label}`}
        onPress={() => setOpen(true)}
        style={useBoxStyle(props.wrong)}
      >
        <Row>
          <Grow>
            <OptionLine option={shown} />
          </Grow>
          <Glyph name="chevron-down" tone="mutedInk" />
        </Row>
      </Tap>
      {open && <OptionSearch {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER },
  option: { paddingVertical: 8, borderBottomWidth: 1 },
  list: { padding: GUTTER },
});
