import { addFiles } from '../../application/draftFiles';
import { ActionButton } from '../../components/ActionButton';
import { useWords } from '../../i18n/words';

const sources = [
  ['camera', 'camera-outline'],
  ['gallery', 'image-outline'],
  ['documents', 'file-document-outline'],
] as const;

export function FileAdder({
  draftKey,
  onChoose,
}: Readonly<{ draftKey: string; onChoose?(): void }>) {
  const { t } = useWords();
  return sources.map(([source, glyph]) => (
    <ActionButton
      key={source}
      look="outlined"
      glyph={glyph}
      label={t(`files.${source}`)}
      onPress={() => {
        void addFiles(draftKey, source);
        onChoose?.();
      }}
    />
  ));
}
