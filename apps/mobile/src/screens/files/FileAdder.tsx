import { addFiles } from '../../application/filing/draftFiles';
import { ActionButton } from '../../components/ActionButton';
import { useTranslation } from '../../i18n/translation';

const sources = [
  ['camera', 'camera-outline'],
  ['gallery', 'image-outline'],
  ['documents', 'file-document-outline'],
] as const;

export function FileAdder({
  draftKey,
  onChoose,
}: Readonly<{ draftKey: string; onChoose?(): void }>) {
  const { t } = useTranslation();
  return sources.map(([source, icon]) => (
    <ActionButton
      key={source}
      look="outlined"
      icon={icon}
      label={t(`files.${source}`)}
      onPress={() => {
        void addFiles(draftKey, source);
        onChoose?.();
      }}
    />
  ));
}
