import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

import { permissions } from '../permissions.adapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const manifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const infoPlist = readFileSync('ios/Clearmile/Info.plist', 'utf8');
const podfile = readFileSync('ios/Podfile', 'utf8');

async function listRequestedPermissions(name) {
  await permissions.requestPermission(name);
  return requestMultiple.mock.lastCall[0];
}

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  });

  it.each(['location', 'backgroundLocation', 'camera', 'microphone'])(
    'declares what %s requests in the manifest',
    async name => {
      const requested = await listRequestedPermissions(name);

      expect(requested).not.toHaveLength(0);
      for (const permission of requested) {
        expect(manifest).toContain(
          `<uses-permission android:name="${permission}" />`,
        );
      }
    },
  );

  it.each(['POST_NOTIFICATIONS', 'FOREGROUND_SERVICE_LOCATION'])(
    'declares %s in the manifest',
    permission => {
      expect(manifest).toContain(
        `<uses-permission android:name="android.permission.${permission}" />`,
      );
    },
  );

  it('does not count approximate location as granted', async () => {
    checkMultiple.mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    });

    expect(await permissions.checkPermission('location')).toBe('denied');
  });

  it('covers background location with the location permission before Android 10', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);

    expect(await listRequestedPermissions('backgroundLocation')).toEqual(
      await listRequestedPermissions('location'),
    );
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  const SETUP_BY_PERMISSION = {
    'ios.permission.LOCATION_WHEN_IN_USE': [
      'LocationWhenInUse',
      'NSLocationWhenInUseUsageDescription',
    ],
    'ios.permission.LOCATION_ALWAYS': [
      'LocationAlways',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    ],
    'ios.permission.CAMERA': ['Camera', 'NSCameraUsageDescription'],
    'ios.permission.MICROPHONE': ['Microphone', 'NSMicrophoneUsageDescription'],
  };

  it.each(['location', 'backgroundLocation', 'camera', 'microphone'])(
    'has a Podfile handler and a usage string for %s',
    async name => {
      const [permission] = await listRequestedPermissions(name);
      const [handler, usageKey] = SETUP_BY_PERMISSION[permission];

      expect(podfile).toContain(`'${handler}'`);
      expect(infoPlist).toMatch(
        new RegExp(`<key>${usageKey}</key>\\s*<string>\\w`),
      );
    },
  );

  it.each(['Notifications', 'LocationAccuracy'])(
    'has the %s handler in the Podfile',
    handler => {
      expect(podfile).toContain(`'${handler}'`);
    },
  );

  it('has the usage dictionary that checkLocationAccuracy requires', () => {
    expect(infoPlist).toContain(
      '<key>NSLocationTemporaryUsageDescriptionDictionary</key>',
    );
  });

  it('declares the location background mode', () => {
    expect(infoPlist).toMatch(
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>location</,
    );
  });

  it('does not count approximate location as granted', async () => {
    checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.checkPermission('location')).toBe('blocked');
  });
});
