import { Component, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SosContext } from './SosButton';

/** Replaces a tree that threw during rendering with a screen that can remount it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  // The header needs the emergency sheet, which is not mounted above the outermost boundary.
  const hasHeader = use(SosContext) !== null;
  return (
    <Screen header={hasHeader && <ScreenHeader title={t('common.appName')} />}>
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.actions.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}
