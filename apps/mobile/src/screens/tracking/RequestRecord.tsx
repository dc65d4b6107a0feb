import { memo, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { LabelledValue } from '../../components/LabelledValue';
import { Panel } from '../../components/layout';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { SentFile } from '../files/SentFile';
import { useAnswers } from '../shared/useAnswers';
import { Timeline } from './Timeline';

type SectionProps = Readonly<{ title: string; of: readonly unknown[]; children: ReactNode }>;

const Section = ({ title, of, children }: SectionProps) =>
  of.length > 0 && (
    <>
      <AppText role="heading" size="header">
        {title}
      </AppText>
      {children}
    </>
  );

type Props = Readonly<{ request: TrackedRequest }>;

/** What has happened to a request and what was submitted, as far as the copy knows. */
export const RequestRecord = memo(function RequestRecord({ request }: Props) {
  const { t } = useTranslation();
  const answers = useAnswers(request.type, request.fields);
  return (
    <>
      <Section title={t('tracking.timeline')} of={request.events}>
        <Timeline request={request} />
      </Section>
      <Section title={t('tracking.submitted')} of={Object.keys(request.fields)}>
        <Panel>
          {answers.map(({ name, ...answer }) => (
            <LabelledValue key={name} {...answer} />
          ))}
        </Panel>
      </Section>
      <Section title={t('filing.attachments')} of={request.attachments}>
        {request.attachments.map((file) => (
          <SentFile key={file.id} file={file} />
        ))}
      </Section>
    </>
  );
});
