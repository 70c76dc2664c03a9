import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { ErrorState } from './query-content.component';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View style={useStyles().screen}>
      <ErrorState
        title="Something went wrong"
        message="Clearmile couldn't show this screen. Your trips and video are still on this phone."
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

interface AppErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

export function AppErrorBoundary({
  onError,
  children,
}: AppErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={error => onError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: colors.background,
  },
}));
