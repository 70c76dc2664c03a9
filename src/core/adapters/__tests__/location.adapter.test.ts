import BackgroundGeolocation from 'react-native-background-geolocation';

import { createLocationTracker } from '../location.adapter';

jest.mock('react-native-background-geolocation', () => ({
  ActivityType: {},
  DesiredAccuracy: {},
  LocationFilterPolicy: {},
  PersistMode: {},
  ready: jest.fn(async () => ({ enabled: false })),
  onLocation: jest.fn(() => ({ remove: jest.fn() })),
  setConfig: jest.fn(async () => {}),
  start: jest.fn(async () => {}),
  changePace: jest.fn(() => new Promise(() => {})),
  stop: jest.fn(async () => {}),
}));

const COORDS = {
  latitude: 51,
  longitude: -1,
  accuracy: 5,
  speed: 10,
  heading: 90,
};

const OPTIONS = {
  notification: { title: 'Recording', body: '' },
  onFix: () => {},
};
const crashReporter = { reportError: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

async function translateLocation(location) {
  const fixes = [];
  await createLocationTracker(crashReporter).startTracking({
    ...OPTIONS,
    onFix: fix => fixes.push(fix),
  });
  BackgroundGeolocation.onLocation.mock.lastCall[0](location);
  return fixes;
}

it('converts an ISO timestamp and metres per second', async () => {
  const fixes = await translateLocation({
    timestamp: '1970-01-01T00:00:02.000Z',
    coords: COORDS,
  });

  expect(fixes).toEqual([
    {
      timestampMs: 2000,
      lat: 51,
      lng: -1,
      speedKmh: 36,
      accuracyM: 5,
      heading: 90,
    },
  ]);
});

it('reads a speed of -1 as unknown', async () => {
  const [fix] = await translateLocation({
    timestamp: 2000,
    coords: { ...COORDS, speed: -1 },
  });

  expect(fix.speedKmh).toBeNull();
});

it('drops sample locations', async () => {
  expect(
    await translateLocation({ timestamp: 2000, coords: COORDS, sample: true }),
  ).toEqual([]);
});

it('stops tracking that a crash left enabled', async () => {
  BackgroundGeolocation.ready.mockResolvedValueOnce({ enabled: true });

  createLocationTracker(crashReporter);
  await jest.runAllTimersAsync();

  expect(BackgroundGeolocation.stop).toHaveBeenCalledTimes(1);
});

it('calls ready at each start, because a destroyed activity removes the native listeners', async () => {
  const tracker = createLocationTracker(crashReporter);
  await tracker.startTracking(OPTIONS);
  BackgroundGeolocation.ready.mockClear();

  await tracker.startTracking(OPTIONS);

  expect(BackgroundGeolocation.ready.mock.calls).toMatchObject([
    [
      {
        geolocation: { distanceFilter: 0 },
        app: { stopOnTerminate: true, notification: { title: 'Recording' } },
      },
    ],
  ]);
});

it('starts tracking after ready failed at launch', async () => {
  BackgroundGeolocation.ready.mockRejectedValueOnce(new Error('ready_error'));

  await createLocationTracker(crashReporter).startTracking(OPTIONS);

  expect(BackgroundGeolocation.start).toHaveBeenCalledTimes(1);
});

it('retries changePace after a failure', async () => {
  BackgroundGeolocation.changePace.mockRejectedValueOnce(new Error('408'));

  await createLocationTracker(crashReporter).startTracking(OPTIONS);
  await jest.runAllTimersAsync();

  expect(BackgroundGeolocation.changePace).toHaveBeenCalledTimes(2);
});

it('does not retry changePace after stopTracking', async () => {
  BackgroundGeolocation.changePace.mockRejectedValueOnce(new Error('408'));
  const tracker = createLocationTracker(crashReporter);

  await tracker.startTracking(OPTIONS);
  await tracker.stopTracking();
  await jest.runAllTimersAsync();

  expect(BackgroundGeolocation.changePace).toHaveBeenCalledTimes(1);
});
