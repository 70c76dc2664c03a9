import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { EmptyState } from './empty-state.component';

export function LoadingState({
  label = 'Loading',
}: {
  label?: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = "Couldn't load this",
  message = 'Try again. If it keeps happening, close Clearmile and open it again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

interface QueryContentProps<Data> {
  /** A React Query result. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  errorTitle?: string;
  errorMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or content state of `query`. Loaded data stays visible when a refetch fails. */
export function QueryContent<Data>({
  query,
  errorTitle,
  errorMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState
      title={errorTitle}
      message={errorMessage}
      onRetry={query.refetch}
    />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 32 } });
