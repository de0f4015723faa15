import { NavigationContext } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { use, useEffect, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  getErrorMessage,
  isForbiddenError,
  isOfflineError,
  isTransientError,
} from '../shared/api/errors';
import { useIsOnline } from '../shared/hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';
import { showToast } from './Toast';
import { useIsScreenFocused } from './useIsScreenFocused';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Reports a refetch that the server failed. The offline banner covers one with no response. */
function useStaleDataToast(refetchError: unknown): void {
  const { t } = useTranslation();
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isFocused && isTransientError(refetchError) && !isOfflineError(refetchError)) {
      showToast(t('common.refreshFailed'), 'error');
    }
  }, [isFocused, refetchError, t]);
}

/** Renders cached data when there is any, and otherwise the loading, offline or error state. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, fetchStatus, refetch } = query;
  const retryAction = { label: t('common.actions.tryAgain'), onPress: refetch };
  useStaleDataToast(data === undefined ? null : error);

  // A refusal takes precedence over the cache, because access may have been withdrawn.
  if (isForbiddenError(error)) return <NoAccessState />;
  if (data !== undefined) return children(data);
  // Queries are also paused while a resuming app checks for handovers.
  if (fetchStatus === 'fetching' || (fetchStatus === 'paused' && isOnline)) return <Spinner />;
  if (fetchStatus === 'paused' || isOfflineError(error)) {
    return (
      <ScrollableState
        illustration="offline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
        action={error ? retryAction : undefined}
      />
    );
  }
  if (!error) return <Spinner />;
  return (
    <ScrollableState
      illustration="error"
      title={t('common.loadError.title')}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}

function NoAccessState() {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  return (
    <ScrollableState
      illustration="lock"
      title={t('common.noAccess.title')}
      message={t('common.noAccess.message')}
      action={
        navigation?.canGoBack()
          ? { label: t('common.actions.goBack'), onPress: navigation.goBack }
          : undefined
      }
    />
  );
}

/** Scrolls by itself, because it may replace a list on a screen that does not scroll. */
function ScrollableState(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
