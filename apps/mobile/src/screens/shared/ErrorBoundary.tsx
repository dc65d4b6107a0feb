import { Component, type ReactNode } from 'react';

import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Failure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';

type Props = Readonly<{ onBack?(): void; children: ReactNode }>;

function Fallback({ onBack, onRetry }: Readonly<{ onBack?(): void; onRetry(): void }>) {
  return (
    <Page title={useTranslation().t('crash.title')} onBack={onBack} readOnly>
      <FailureNotice failure={new Failure('unexpected')} retry={onRetry} />
    </Page>
  );
}

/** A screen that throws while drawing offers Retry, instead of leaving the app blank. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    if (!this.state.failed) return this.props.children;
    return <Fallback onBack={this.props.onBack} onRetry={() => this.setState({ failed: false })} />;
  }
}

type Layout = Readonly<{
  children: ReactNode;
  navigation: { canGoBack(): boolean; goBack(): void };
}>;

/** A navigator's `screenLayout`, so that the other screens go on working. */
export const withErrorBoundary = ({ children, navigation }: Layout) => (
  <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
    {children}
  </ErrorBoundary>
);
