import { openSystemSettings, removeFile } from '../../application/filing/draftFiles';
import { useOutbox } from '../../application/filing/drafts';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';

/** What became of the files picked for a draft that are not, or not yet, attached. */
export function PickNotices({ draftKey }: Readonly<{ draftKey: string }>) {
  const { t } = useTranslation();
  const pending = useOutbox(({ drafts }) => drafts[draftKey]?.pendingFiles) ?? [];
  const editable = useOutbox(({ drafts }) => !drafts[draftKey]?.queuedAt);
  const picker = useOutbox(
    (outbox) => outbox.picker?.draftId === outbox.drafts[draftKey]?.id && outbox.picker?.state
  );
  return (
    <>
      {pending.map(
        ({ id, name, refusal }) =>
          refusal && (
            <Notice key={id} tone="alarm" text={`\u2068${name}\u2069: ${t(`refusal.${refusal}`)}`}>
              {editable && (
                <ActionButton
                  look="plain"
                  label={t('outbox.dismiss')}
                  about={name}
                  onPress={() => removeFile(id).catch(ignoreFailure)}
                />
              )}
            </Notice>
          )
      )}
      {pending.some(({ refusal }) => !refusal) && editable && (
        <Notice text={t('files.preparing')} />
      )}
      {picker === 'failed' && <Notice tone="alarm" text={t('refusal.unreadable')} />}
      {picker === 'denied' && (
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
