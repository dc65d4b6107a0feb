import { memo } from 'react';

import { AppText } from '../../components/AppText';
import { LabelledValue } from '../../components/LabelledValue';
import { Panel } from '../../components/layout';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { SentFile } from '../files/SentFile';
import { useAnswers } from '../shared/useAnswers';
import { Timeline } from './Timeline';

/** What has happened to a request, and what was submitted. */
export const RequestRecord = memo(function RequestRecord({
  request,
}: Readonly<{ request: TrackedRequest }>) {
  const { t } = useTranslation();
  const answers = useAnswers(request.type, request.fields);
  return (
    <>
      <AppText role="heading" size="header">
        {t('tracking.timeline')}
      </AppText>
      <Timeline request={request} />
      <AppText role="heading" size="header">
        {t('tracking.submitted')}
      </AppText>
      <Panel>
        {answers.map(({ name, ...answer }) => (
          <LabelledValue key={name} {...answer} />
        ))}
      </Panel>
      {request.attachments.length > 0 && (
        <AppText role="heading" size="header">
          {t('filing.attachments')}
        </AppText>
      )}
      {request.attachments.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
    </>
  );
});
