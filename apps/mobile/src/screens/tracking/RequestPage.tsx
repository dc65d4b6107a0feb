import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { RequestTheme } from './RequestTheme';
import { OnceSynced } from './SyncBar';

type Props = Readonly<{ request: TrackedRequest | undefined; title: string; children: ReactNode }>;

/** The frame of one request's screens. The copy lacks the request only after a server's restore. */
export function RequestPage({ request, title, children }: Props) {
  const { t } = useTranslation();
  return (
    <RequestTheme request={request}>
      <Page title={title} onBack={useNavigation().goBack} fixed={!!request}>
        {request ? (
          children
        ) : (
          <OnceSynced>
            <Notice text={t('failure.notFound')} />
          </OnceSynced>
        )}
      </Page>
    </RequestTheme>
  );
}
