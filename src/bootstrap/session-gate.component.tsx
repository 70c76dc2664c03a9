import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { createQueryClient } from '../config/query-client';
import { useAdapters } from '../core/adapters.context';
import { useObservable } from '../core/state/use-observable.hook';
import { AuthNavigator } from '../navigation/auth.navigator';
import { MainNavigator } from '../navigation/main.navigator';
import { NavigationRoot } from '../navigation/navigation-root.component';
import { AccountProviders } from './account-providers.component';
import type { AppServices } from './app-services';
import { LaunchScreen } from './launch.screen';

interface SessionGateProps {
  services: AppServices;
}

/** Shows the sign-in screens or the signed-in account's screens. */
export function SessionGate({ services }: SessionGateProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const { crashReporter } = useAdapters();
  const state = useObservable(services.auth.session.state);

  useEffect(() => {
    if (state.status === 'signedOut') {
      services.accountManager.closeAccount().catch(crashReporter.reportError);
    }
  }, [state.status, services, crashReporter]);

  return (
    <QueryClientProvider client={queryClient}>
      {state.status === 'loading' && <LaunchScreen />}
      {state.status === 'signedOut' && (
        <NavigationRoot>
          <AuthNavigator />
        </NavigationRoot>
      )}
      {state.status === 'signedIn' && (
        <AccountRoot
          key={state.user.id}
          services={services}
          accountId={state.user.id}
        />
      )}
    </QueryClientProvider>
  );
}

function AccountRoot({
  services,
  accountId,
}: SessionGateProps & { accountId: string }): ReactElement {
  const { data: accountServices } = useQuery({
    queryKey: ['account-services', accountId],
    queryFn: () =>
      services.accountManager.openAccount(accountId, services.auth),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });

  if (!accountServices) {
    return <LaunchScreen />;
  }
  return (
    <AccountProviders services={accountServices}>
      <NavigationRoot>
        <MainNavigator />
      </NavigationRoot>
    </AccountProviders>
  );
}
