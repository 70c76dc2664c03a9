import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { FeedbackServicesProvider } from '../modules/feedback/feedback.context';
import { HistoryServicesProvider } from '../modules/history/history.context';
import { LiveServicesProvider } from '../modules/live/live.context';
import { LocationServicesProvider } from '../modules/locations/locations.context';
import { RecordingServicesProvider } from '../modules/recording/recording.context';
import { ReportServicesProvider } from '../modules/reports/reports.context';
import { StorageServicesProvider } from '../modules/storage/storage.context';
import { SyncServicesProvider } from '../modules/sync/sync.context';
import { TripServicesProvider } from '../modules/trips/trips.context';
import { VehicleServicesProvider } from '../modules/vehicles/vehicles.context';
import type { AccountServices } from './account-services';

interface AccountProvidersProps {
  services: AccountServices;
  children: ReactNode;
}

export function AccountProviders({
  services,
  children,
}: AccountProvidersProps): ReactElement {
  return (
    <StoreProvider store={services.store}>
      <QueryClientProvider client={services.queryClient}>
        <VehicleServicesProvider value={services.vehicles}>
          <FeedbackServicesProvider value={services.feedback}>
            <LocationServicesProvider value={services.locations}>
              <TripServicesProvider value={services.trips}>
                <HistoryServicesProvider value={services.history}>
                  <StorageServicesProvider value={services.storage}>
                    <SyncServicesProvider value={services.sync}>
                      <LiveServicesProvider value={services.live}>
                        <RecordingServicesProvider value={services.recording}>
                          <ReportServicesProvider value={services.reports}>
                            {children}
                          </ReportServicesProvider>
                        </RecordingServicesProvider>
                      </LiveServicesProvider>
                    </SyncServicesProvider>
                  </StorageServicesProvider>
                </HistoryServicesProvider>
              </TripServicesProvider>
            </LocationServicesProvider>
          </FeedbackServicesProvider>
        </VehicleServicesProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
