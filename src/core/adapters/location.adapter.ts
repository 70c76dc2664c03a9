import BackgroundGeolocation, {
  type Config,
  type Location,
  type Subscription,
} from 'react-native-background-geolocation';

import type { Fix, LocationTracker } from '../interfaces/location.interface';

const KMH_PER_MPS = 3.6;
const FIX_INTERVAL_MS = 1000;

/** Turns off the library's filters and power saving: scoring needs every raw fix, when parked too. */
const TRACKING_CONFIG: Config = {
  geolocation: {
    desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
    activityType: BackgroundGeolocation.ActivityType.AutomotiveNavigation,
    distanceFilter: 0,
    locationUpdateInterval: FIX_INTERVAL_MS,
    disableElasticity: true,
    allowIdenticalLocations: true,
    pausesLocationUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
    filter: {
      policy: BackgroundGeolocation.LocationFilterPolicy.PassThrough,
      useKalman: false,
    },
  },
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  app: { stopOnTerminate: true, startOnBoot: false },
  persistence: { persistMode: BackgroundGeolocation.PersistMode.None },
};

/** The library reports an unknown value as -1 or omits it. */
function toKnownValue(value: number | undefined, scale = 1): number | null {
  return value === undefined || value < 0 ? null : value * scale;
}

function toFix({ timestamp, coords }: Location): Fix {
  return {
    timestampMs: new Date(timestamp).getTime(),
    lat: coords.latitude,
    lng: coords.longitude,
    speedKmh: toKnownValue(coords.speed, KMH_PER_MPS),
    accuracyM: toKnownValue(coords.accuracy),
    heading: toKnownValue(coords.heading),
  };
}

async function configureTracking(): Promise<void> {
  const state = await BackgroundGeolocation.ready(TRACKING_CONFIG);
  // After a crash the library restores its state and would track without a trip.
  if (state.enabled) {
    await BackgroundGeolocation.stop();
  }
}

export function createLocationTracker(): LocationTracker {
  const configuration = configureTracking();
  let subscription: Subscription | undefined;

  return {
    async startTracking({ notification, onFix }) {
      await configuration;
      subscription?.remove();
      subscription = BackgroundGeolocation.onLocation(
        location => {
          if (!location.sample) {
            onFix(toFix(location));
          }
        },
        // Without a failure callback, the library passes error objects to the callback above.
        () => {},
      );
      await BackgroundGeolocation.setConfig({
        app: {
          notification: {
            title: notification.title,
            text: notification.body,
            channelName: 'Trip recording',
            smallIcon: 'drawable/ic_notification',
            sticky: true,
          },
        },
      });
      await BackgroundGeolocation.start();
      // changePace can wait for a first position, which must not delay a trip that starts in a garage.
      BackgroundGeolocation.changePace(true).catch(() => {});
    },
    async stopTracking() {
      subscription?.remove();
      subscription = undefined;
      await BackgroundGeolocation.stop();
    },
  };
}
