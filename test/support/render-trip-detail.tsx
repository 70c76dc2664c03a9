import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { AdaptersProvider } from '../../src/core/adapters.context';
import { invalidateQueriesOnWrite } from '../../src/core/database/query-invalidation';
import { FeedbackServicesProvider } from '../../src/modules/feedback/feedback.context';
import { createFeedbackServices } from '../../src/modules/feedback/feedback.services';
import { LocationServicesProvider } from '../../src/modules/locations/locations.context';
import { createLocationServices } from '../../src/modules/locations/locations.services';
import { TripDetailScreen } from '../../src/modules/trips/screens/trip-detail/trip-detail.screen';
import { TripServicesProvider } from '../../src/modules/trips/trips.context';
import { VehicleServicesProvider } from '../../src/modules/vehicles/vehicles.context';
import { NavigationRoot } from '../../src/navigation/navigation-root.component';
import type { MainStackParamList } from '../../src/navigation/types';
import { createFakeView } from '../fakes/views.fake';
import { fireLayout } from './fire-layout';
import type { createRecordedTrip } from './recorded-trip';

type RecordedTrip = Awaited<ReturnType<typeof createRecordedTrip>>;

export const SCRUBBER_WIDTH = 300;

const Stack = createNativeStackNavigator<MainStackParamList>();

/** Runs the pending queries, mutations and debounced work. Requires Jest's fake timers. */
export function settleScreen(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

/** Renders Trip detail with a fake tile map, and waits until its queries have settled. */
export async function renderTripDetail(
  context: RecordedTrip,
): Promise<RecordedTrip> {
  const { adapters, store, tableChanges, tripId, vehicles } = context;
  adapters.views.TileMap = createFakeView('tile-map');
  // Garbage collection timers would keep Jest running.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  invalidateQueriesOnWrite(queryClient, tableChanges);

  render(
    <AdaptersProvider value={adapters}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <VehicleServicesProvider value={vehicles}>
            <FeedbackServicesProvider value={createFeedbackServices(context)}>
              <LocationServicesProvider value={createLocationServices(context)}>
                <TripServicesProvider value={context}>
                  <NavigationRoot>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                      <Stack.Screen
                        name="TripDetail"
                        component={TripDetailScreen}
                        initialParams={{ tripId }}
                      />
                    </Stack.Navigator>
                  </NavigationRoot>
                </TripServicesProvider>
              </LocationServicesProvider>
            </FeedbackServicesProvider>
          </VehicleServicesProvider>
        </QueryClientProvider>
      </StoreProvider>
    </AdaptersProvider>,
    { wrapper: GestureHandlerRootView },
  );

  await settleScreen();
  fireLayout({ width: SCRUBBER_WIDTH, height: 72 });
  await settleScreen();
  return context;
}
