import { addFiles, type PickSource } from '../../application/filing/draftFiles';
import { ActionButton } from '../../components/ActionButton';
import { useTranslation } from '../../i18n/translation';

const sources = [
  ['camera', 'camera-outline'],
  ['gallery', 'image-outline'],
  ['documents', 'file-document-outline'],
] as const;

export function FileSourceButtons({ onChoose }: Readonly<{ onChoose(source: PickSource): void }>) {
  const { t } = useTranslation();
  return sources.map(([source, icon]) => (
    <ActionButton
      key={source}
      look="outlined"
      icon={icon}
      label={t(`files.${source}`)}
      onPress={() => onChoose(source)}
    />
  ));
}

export function FileAdder({ draftKey }: Readonly<{ draftKey: string }>) {
  return <FileSourceButtons onChoose={(source) => void addFiles(draftKey, source)} />;
}
