import type { RequestDetail } from '@complaints/contracts';
import { memo } from 'react';

import { Copy } from '../../components/Copy';
import { Fact } from '../../components/Fact';
import { Panel } from '../../components/layout';
import { useWords } from '../../i18n/words';
import { SentFile } from '../files/SentFile';
import { useAnswers } from '../shared/useAnswers';
import { Timeline } from './Timeline';

/** What has happened to a request, and what was submitted. */
export const RequestRecord = memo(function RequestRecord({
  request,
}: Readonly<{ request: RequestDetail }>) {
  const { t } = useWords();
  const answers = useAnswers(request.type, request.fields);
  return (
    <>
      <Copy role="heading" size="header">
        {t('tracking.timeline')}
      </Copy>
      <Timeline request={request} />
      <Copy role="heading" size="header">
        {t('tracking.submitted')}
      </Copy>
      <Panel>
        {answers.map(({ name, ...answer }) => (
          <Fact key={name} {...answer} />
        ))}
      </Panel>
      {request.attachments.length > 0 && (
        <Copy role="heading" size="header">
          {t('filing.attachments')}
        </Copy>
      )}
      {request.attachments.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
    </>
  );
});
