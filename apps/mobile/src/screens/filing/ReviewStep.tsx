import { StyleSheet } from 'react-native';

import { readFiling, submitFiling, useSubmissions } from '../../application/filing';
import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Fact } from '../../components/Fact';
import { Grow, Panel, Row } from '../../components/layout';
import { FailureNotice, Notice } from '../../components/Notice';
import type { FilingDraft } from '../../domain/drafts';
import { asFailure } from '../../domain/failure';
import { useWords } from '../../i18n/words';
import { DraftFileRow } from '../files/DraftFileRow';
import { PickNotices } from '../files/PickNotices';
import { useAction } from '../shared/useAction';
import { useAnswers } from '../shared/useAnswers';
import type { Detour } from './DetailsStep';

type Props = Readonly<{
  draft: FilingDraft;
  onDetour(detour: Detour): void;
  onChangeFiles(): void;
}>;

export function ReviewStep({ draft, onDetour, onChangeFiles }: Props) {
  const { t } = useWords();
  const { service, files, frozenBody } = draft;
  const reading = readFiling(draft);
  const answers = useAnswers(service, frozenBody?.fields ?? (reading.ok ? reading.value : {}));
  const busy = useSubmissions((submissions) => !!submissions[service]);
  const locked = busy || !!frozenBody;
  const submitting = useAction(() =>
    submitFiling(service).catch((error) => {
      const refused = asFailure(error).details.fields;
      if (!answers.some(({ name }) => refused?.[name])) throw error;
      onDetour({ refused });
    })
  );
  const changeLink = (about: string, onPress: () => void) =>
    !locked && (
      <ActionButton look="plain" label={t('filing.change')} about={about} onPress={onPress} />
    );

  return (
    <>
      <Panel>
        {answers.map(({ name, label, value }) => (
          <Row key={name} wrap style={styles.answer}>
            <Grow style={styles.fact}>
              <Fact label={label} value={value} />
            </Grow>
            {changeLink(label, () => onDetour({ focus: name }))}
          </Row>
        ))}
      </Panel>
      <Row>
        <Grow>
          <Copy role="heading" size="strong">
            {t('filing.attachments')}
          </Copy>
        </Grow>
        {changeLink(t('filing.attachments'), onChangeFiles)}
      </Row>
      {files.length === 0 && <Copy tone="mutedInk">{t('filing.noFiles')}</Copy>}
      {files.map((file) => (
        <DraftFileRow key={file.id} draftKey={service} file={file} locked={locked} />
      ))}
      <PickNotices draftKey={service} />
      <Notice text={t('filing.whoSees')} />
      {frozenBody && !busy && <Notice tone="attention" text={t('filing.unconfirmed')} />}
      <FailureNotice {...submitting} />
      <ActionButton label={t('filing.submit')} busy={busy} onPress={submitting.run} />
    </>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: 'flex-start', rowGap: 0 },
  // With large text, Change moves below the answer instead of squeezing it.
  fact: { minWidth: 160 },
});
