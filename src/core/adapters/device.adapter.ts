import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  getFreeDiskStorage,
  getTotalDiskCapacity,
} from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';

import type { Device } from '../interfaces/device.interface';

export const device: Device = {
  async getDiskSpace() {
    const [freeBytes, totalBytes] = await Promise.all([
      getFreeDiskStorage('important'),
      getTotalDiskCapacity(),
    ]);
    // The library reports an error as 0 or -1.
    return freeBytes > 0 && totalBytes > 0 ? { freeBytes, totalBytes } : null;
  },
  getLocale: () => ({
    languageTag: getLocales()[0].languageTag,
    countryCode: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
  }),
  getTimeZone,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
