import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { VerifyEmailScreen } from '../modules/auth/screens/verify-email/verify-email.screen';
import { LiveWatchScreen } from '../modules/live/screens/live-watch/live-watch.screen';
import { SavedLocationsScreen } from '../modules/locations/screens/saved-locations/saved-locations.screen';
import { OnboardingScreen } from '../modules/permissions/screens/onboarding/onboarding.screen';
import { PermissionsScreen } from '../modules/permissions/screens/permissions/permissions.screen';
import { usePreferences } from '../modules/preferences/hooks/use-preferences.hook';
import { RecordingScreen } from '../modules/recording/screens/recording/recording.screen';
import { ScoreScreen } from '../modules/reports/screens/score/score.screen';
import { AboutScreen } from '../modules/settings/screens/about/about.screen';
import { AccountScreen } from '../modules/settings/screens/account/account.screen';
import { ChangePasswordScreen } from '../modules/settings/screens/change-password/change-password.screen';
import { DeleteAccountScreen } from '../modules/settings/screens/delete-account/delete-account.screen';
import { StorageScreen } from '../modules/storage/screens/storage/storage.screen';
import { SyncStatusScreen } from '../modules/sync/screens/sync-status/sync-status.screen';
import { TripDetailScreen } from '../modules/trips/screens/trip-detail/trip-detail.screen';
import { VehicleDetailScreen } from '../modules/vehicles/screens/vehicle-detail/vehicle-detail.screen';
import { VehicleEditScreen } from '../modules/vehicles/screens/vehicle-edit/vehicle-edit.screen';
import { VehiclesScreen } from '../modules/vehicles/screens/vehicles/vehicles.screen';
import { TabNavigator } from './tab.navigator';
import type { MainStackParamList } from './types';

const Stack = createNativeStackNavigator<MainStackParamList>();

/** From iOS 26 a horizontal drag anywhere pops the screen, which conflicts with the map and the scrubber. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function MainNavigator(): ReactElement {
  const { hasSeenPermissions } = usePreferences();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
    >
      {hasSeenPermissions ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Recording"
            component={RecordingScreen}
            options={{
              animation: 'slide_from_bottom',
              gestureEnabled: false,
              orientation: 'all',
            }}
          />
          <Stack.Screen
            name="TripDetail"
            component={TripDetailScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen
            name="Score"
            component={ScoreScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Vehicles" component={VehiclesScreen} />
          <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
          <Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
          <Stack.Screen
            name="SavedLocations"
            component={SavedLocationsScreen}
          />
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen
            name="LiveWatch"
            component={LiveWatchScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
