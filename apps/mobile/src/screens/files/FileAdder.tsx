import { useState } from 'react';

import {
  addFiles,
  openSystemSettings,
  usePreparing,
  type PickReport,
  type PickSource,
} from '../../application/draftFiles';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { useWords } from '../../i18n/words';

const sources = [
  ['camera', 'camera-outline'],
  ['gallery', 'image-outline'],
  ['documents', 'file-document-outline'],
] as const;

/** The three ways to add files, and what became of the last pick. */
export function FileAdder({ draftKey }: Readonly<{ draftKey: string }>) {
  const { t } = useWords();
  const [report, setReport] = useState<PickReport | 'failed' | null>(null);
  const preparing = usePreparing((counts) => !!counts[draftKey]);
  const picked = report === 'failed' ? null : report;

  function add(source: PickSource) {
    setReport(null);
    addFiles(draftKey, source).then(setReport, () => setReport('failed'));
  }

  return (
    <>
      {preparing && <Notice text={t('files.preparing')} />}
      {report === 'failed' && <Notice tone="alarm" text={t('refusal.unreadable')} />}
      {picked?.refused.map(({ fileName, refusal }, index) => (
        <Notice
          key={index}
          tone="alarm"
          text={`\u2068${fileName}\u2069: ${t(`refusal.${refusal}`)}`}
        />
      ))}
      {picked?.denied && (
        <Notice tone="alarm" text={t('files.denied')}>
          <ActionButton
            look="outlined"
            label={t('files.openSettings')}
            onPress={openSystemSettings}
          />
        </Notice>
      )}
      {sources.map(([source, glyph]) => (
        <ActionButton
          key={source}
          look="outlined"
          glyph={glyph}
          label={t(`files.${source}`)}
          onPress={() => add(source)}
        />
      ))}
    </>
  );
}
