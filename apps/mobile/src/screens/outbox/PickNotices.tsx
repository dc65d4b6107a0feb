import { openSystemSettings } from '../../application/filing/draftFiles';
import { usePicks } from '../../application/filing/picks';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/translation';

/** What became of the files last picked for a draft. */
export function PickNotices({ draftKey }: Readonly<{ draftKey: string }>) {
  const { t } = useTranslation();
  const { preparing, trouble, refused } = usePicks(draftKey);
  return (
    <>
      {preparing > 0 && <Notice text={t('files.preparing')} />}
      {trouble === 'failed' && <Notice tone="alarm" text={t('refusal.unreadable')} />}
      {refused.map(({ fileName, refusal }, index) => (
        <Notice
          key={index}
          tone="alarm"
          text={`\u2068${fileName}\u2069: ${t(`refusal.${refusal}`)}`}
        />
      ))}
      {trouble === 'denied' && (
        <Notice tone="alarm" text={t('files.denied')}>
          <ActionButton
            look="outlined"
            label={t('files.openSettings')}
            onPress={openSystemSettings}
          />
        </Notice>
      )}
    </>
  );
}
