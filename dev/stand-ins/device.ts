import { noop } from 'es-toolkit/function';

import type { Device } from '../../src/core/interfaces/device.interface';
import type { ReadonlyObservable } from '../../src/core/state/observable';
import type { PhoneSettings } from '../phone/phone-settings';

const TOTAL_DISK_BYTES = 128e9;

export function createBrowserDevice(
  settings: ReadonlyObservable<PhoneSettings>,
): Device {
  const { locale: languageTag, timeZone } =
    new Intl.DateTimeFormat().resolvedOptions();
  const locale = {
    languageTag,
    countryCode: new Intl.Locale(languageTag).maximize().region ?? '',
    decimalSeparator: (1.5).toLocaleString(languageTag).charAt(1),
  };
  return {
    getDiskSpace: async () => ({
      freeBytes: settings.getValue().freeDiskMb * 1e6,
      totalBytes: TOTAL_DISK_BYTES,
    }),
    getLocale: () => locale,
    getTimeZone: () => timeZone,
    setKeepAwake: noop,
  };
}
