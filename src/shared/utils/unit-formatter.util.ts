import { memoize } from 'es-toolkit/function';

import { parseLocalizedNumber } from './number-parser.util';

export type Units = 'metric' | 'imperial';

/** A formatted figure and its unit label, for layouts that style them separately. */
export interface QuantityParts {
  value: string;
  unit: string;
}

export interface UnitFormatter {
  units: Units;
  distanceUnit: 'km' | 'mi';
  speedUnit: 'km/h' | 'mph';
  /** Converts km to `distanceUnit`, or km/h to `speedUnit`, without rounding. */
  convertFromKm(valueKm: number): number;
  convertToKm(value: number): number;
  formatNumber(value: number, fractionDigits?: number): string;
  parseNumber(text: string): number | null;
  getDistanceParts(distanceM: number): QuantityParts;
  /** "80 m", "12.4 km", "1,904 km" */
  formatDistance(distanceM: number): string;
  /** An unknown speed has the value "–". */
  getSpeedParts(speedKmh: number | null): QuantityParts;
  formatSpeed(speedKmh: number | null): string;
  getOdometerParts(readingKm: number): QuantityParts;
  /** "50,012.4 km", "88,340 km" */
  formatOdometer(readingKm: number): string;
  /** Converts a rate per 100 km to a rate per 100 `distanceUnit`. */
  getRateParts(ratePer100Km: number): QuantityParts;
  /** "2.5 per 100 km" */
  formatRate(ratePer100Km: number): string;
  getByteParts(sizeBytes: number): QuantityParts;
  /** "405 MB", "2.6 GB", "4 GB" */
  formatBytes(sizeBytes: number): string;
}

const UNIT_SYSTEMS = {
  metric: {
    distanceUnit: 'km',
    speedUnit: 'km/h',
    kmPerUnit: 1,
    shortUnit: 'm',
    metresPerShortUnit: 1,
    shortUnitLimit: 1_000,
  },
  imperial: {
    distanceUnit: 'mi',
    speedUnit: 'mph',
    kmPerUnit: 1.609344,
    shortUnit: 'ft',
    metresPerShortUnit: 0.3048,
    shortUnitLimit: 528,
  },
} as const;

const BYTES_PER_MB = 1_000_000;
const MB_PER_GB = 1_000;

function joinParts({ value, unit }: QuantityParts): string {
  return `${value} ${unit}`;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Formats stored metric values in `units`, with the separators of the BCP 47 `locale`. */
export function createUnitFormatter(
  units: Units,
  locale: string,
): UnitFormatter {
  const system = UNIT_SYSTEMS[units];
  const { distanceUnit, speedUnit, kmPerUnit } = system;
  const getNumberFormat = memoize(
    (fractionDigits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
  );

  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(fractionDigits).format(value);
  }

  function formatWithOptionalTenth(value: number): string {
    const roundedValue = roundToTenth(value);
    return formatNumber(roundedValue, Number.isInteger(roundedValue) ? 0 : 1);
  }

  function getDistanceParts(distanceM: number): QuantityParts {
    const shortDistance = Math.round(distanceM / system.metresPerShortUnit);
    if (shortDistance === 0) {
      return { value: formatNumber(0), unit: distanceUnit };
    }
    if (shortDistance < system.shortUnitLimit) {
      return { value: formatNumber(shortDistance), unit: system.shortUnit };
    }
    const distance = distanceM / 1_000 / kmPerUnit;
    return {
      value: formatNumber(distance, roundToTenth(distance) < 100 ? 1 : 0),
      unit: distanceUnit,
    };
  }

  function getSpeedParts(speedKmh: number | null): QuantityParts {
    return {
      value: speedKmh === null ? '–' : formatNumber(speedKmh / kmPerUnit),
      unit: speedUnit,
    };
  }

  function getOdometerParts(readingKm: number): QuantityParts {
    return {
      value: formatWithOptionalTenth(readingKm / kmPerUnit),
      unit: distanceUnit,
    };
  }

  function getRateParts(ratePer100Km: number): QuantityParts {
    return {
      value: formatWithOptionalTenth(ratePer100Km * kmPerUnit),
      unit: `per 100 ${distanceUnit}`,
    };
  }

  function getByteParts(sizeBytes: number): QuantityParts {
    const sizeMb = sizeBytes / BYTES_PER_MB;
    const isGigabytes = Math.round(sizeMb) >= MB_PER_GB;
    const size = isGigabytes ? sizeMb / MB_PER_GB : sizeMb;
    return {
      value: size < 10 ? formatWithOptionalTenth(size) : formatNumber(size),
      unit: isGigabytes ? 'GB' : 'MB',
    };
  }

  return {
    units,
    distanceUnit,
    speedUnit,
    convertFromKm: valueKm => valueKm / kmPerUnit,
    convertToKm: value => value * kmPerUnit,
    formatNumber,
    parseNumber: text => parseLocalizedNumber(text, locale),
    getDistanceParts,
    formatDistance: distanceM => joinParts(getDistanceParts(distanceM)),
    getSpeedParts,
    formatSpeed: speedKmh => joinParts(getSpeedParts(speedKmh)),
    getOdometerParts,
    formatOdometer: readingKm => joinParts(getOdometerParts(readingKm)),
    getRateParts,
    formatRate: ratePer100Km => joinParts(getRateParts(ratePer100Km)),
    getByteParts,
    formatBytes: sizeBytes => joinParts(getByteParts(sizeBytes)),
  };
}
