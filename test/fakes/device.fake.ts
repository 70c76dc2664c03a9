import type {
  Device,
  DeviceLocale,
  DiskSpace,
} from '../../src/core/interfaces/device.interface';

/** Assign a field to change what the device reports. */
export interface FakeDevice extends Device {
  diskSpace: DiskSpace | null;
  locale: DeviceLocale;
  timeZone: string;
  isKeptAwake: boolean;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    diskSpace: { freeBytes: 64e9, totalBytes: 128e9 },
    locale: { languageTag: 'en-IE', countryCode: 'IE', decimalSeparator: '.' },
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    isKeptAwake: false,
    getDiskSpace: async () => device.diskSpace,
    getLocale: () => device.locale,
    getTimeZone: () => device.timeZone,
    setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
  };
  return device;
}
