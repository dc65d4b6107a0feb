import { StyleSheet } from 'react-native';

import { readFiling, submitFiling, useSubmissions } from '../../application/filing';
import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Fact } from '../../components/Fact';
import { Grow, Panel, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import type { FilingDraft } from '../../domain/drafts';
import { asFailure } from '../../domain/failure';
import { failureText } from '../../i18n/failureText';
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
  onFailed(): void;
}>;

export function ReviewStep({ draft, onDetour, onChangeFiles, onFailed }: Props) {
  const words = useWords();
  const { t } = words;
  const { service, files, frozenBody } = draft;
  const reading = readFiling(draft);
  const answers = useAnswers(service, frozenBody?.fields ?? (reading.ok ? reading.value : {}));
  const busy = useSubmissions((submissions) => !!submissions[service]);
  const locked = busy || !!frozenBody;
  const submitting = useAction(() =>
    submitFiling(service).catch((error) => {
      const refused = asFailure(error).details.fields;
      if (answers.some(({ name }) => refused?.[name])) return onDetour({ refused });
      onFailed();
      throw error;
    })
  );
  const { failure } = submitting;
  const trouble = [
    failure && failure.code !== 'cancelled' && failureText(words, failure),
    frozenBody && !busy && t('filing.unconfirmed'),
  ].filter(Boolean);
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
        <DraftFileRow key={file.id} draftKey={service} file={file} locked={!!frozenBody} />
      ))}
      <PickNotices draftKey={service} />
      <Notice text={t('filing.whoSees')} />
      {trouble.length > 0 && (
        <Notice tone={frozenBody ? 'attention' : 'alarm'} text={trouble.join(' ')} />
      )}
      <ActionButton
        label={t(failure?.code === 'timeout' ? 'app.retry' : 'filing.submit')}
        busy={busy}
        onPress={submitting.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: 'flex-start', rowGap: 0 },
  // With large text, Change moves below the answer instead of squeezing it.
  fact: { minWidth: 160 },
});
