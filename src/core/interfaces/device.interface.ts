export interface DiskSpace {
  freeBytes: number;
  totalBytes: number;
}

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166 region, such as `GB`. */
  countryCode: string;
  decimalSeparator: string;
}

export interface Device {
  /** Resolves to null when the OS reports an error. */
  getDiskSpace(): Promise<DiskSpace | null>;
  getLocale(): DeviceLocale;
  /** IANA name, such as `Europe/London`. */
  getTimeZone(): string;
  setKeepAwake(isEnabled: boolean): void;
}
