import BackgroundGeolocation, {
  type Config,
  type Location,
  type Subscription,
} from 'react-native-background-geolocation';

import { KMH_PER_MPS } from '../../shared/utils/geo.util';
import type { CrashReporter } from '../interfaces/crash-reporter.interface';
import type {
  Fix,
  LocationTracker,
  TrackingOptions,
} from '../interfaces/location.interface';
import { createFixClockAligner } from './fix-clock-aligner';

const FIX_INTERVAL_MS = 1000;
const PACE_RETRY_DELAY_MS = 5000;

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

function buildTripConfig({
  title,
  body,
}: TrackingOptions['notification']): Config {
  return {
    ...TRACKING_CONFIG,
    app: {
      ...TRACKING_CONFIG.app,
      notification: {
        title,
        text: body,
        channelName: 'Trip recording',
        smallIcon: 'drawable/ic_notification',
        sticky: true,
      },
    },
  };
}

/** After a crash the library restores its state and would track without a trip. */
async function stopRestoredTracking(): Promise<void> {
  const state = await BackgroundGeolocation.ready(TRACKING_CONFIG);
  if (state.enabled) {
    await BackgroundGeolocation.stop();
  }
}

export function createLocationTracker(
  crashReporter: CrashReporter,
): LocationTracker {
  const initialization = stopRestoredTracking().catch(
    crashReporter.reportError,
  );
  let subscription: Subscription | undefined;
  let alignFix = createFixClockAligner();

  /** The library starts in its stationary state, which delivers no continuous fixes. */
  function enterMovingState(ownSubscription: Subscription): void {
    if (subscription === ownSubscription) {
      BackgroundGeolocation.changePace(true).catch(() =>
        setTimeout(
          () => enterMovingState(ownSubscription),
          PACE_RETRY_DELAY_MS,
        ),
      );
    }
  }

  return {
    async startTracking({ notification, onFix }) {
      await initialization;
      subscription?.remove();
      subscription = BackgroundGeolocation.onLocation(
        location => {
          const fix = location.sample
            ? null
            : alignFix(toFix(location), Date.now());
          if (fix) {
            onFix(fix);
          }
        },
        // Without a failure callback, the library passes error objects to the callback above.
        () => {},
      );
      // Android removes the native listeners with the activity, and only `ready` adds them again.
      await BackgroundGeolocation.ready(buildTripConfig(notification));
      await BackgroundGeolocation.start();
      // changePace can wait for a first position, which must not delay a trip that starts in a garage.
      enterMovingState(subscription);
    },
    async stopTracking() {
      subscription?.remove();
      subscription = undefined;
      alignFix = createFixClockAligner();
      await BackgroundGeolocation.stop();
    },
  };
}
