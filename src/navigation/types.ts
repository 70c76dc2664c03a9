import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TripFilter } from '../modules/history/interfaces/history.interface';

export type AuthStackParamList = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
};

export type TabParamList = {
  Home: undefined;
  History: TripFilter | undefined;
  Reports: undefined;
  Live: undefined;
  Settings: undefined;
};

export type MainStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Recording: undefined;
  /** `timestampMs` is the initial position of the playhead. */
  TripDetail: { tripId: string; timestampMs?: number };
  Score: undefined;
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
  /** Without parameters the screen adds a vehicle. */
  VehicleEdit: { vehicleId: string } | undefined;
  SavedLocations: undefined;
  Storage: undefined;
  SyncStatus: undefined;
  LiveWatch: { linkId: string };
  Permissions: undefined;
  Account: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

type AppParamList = AuthStackParamList & MainStackParamList & TabParamList;

export type ScreenProps<Name extends keyof AppParamList> =
  NativeStackScreenProps<AppParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AuthStackParamList, MainStackParamList {}
  }
}
