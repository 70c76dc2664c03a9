import Papa from 'papaparse';

import { formatClockTime } from '../../../shared/utils/time-format.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { formatTripEnd, getTripEnds } from '../../trips/utils/trip-title.util';
import type { MileageRecord } from '../interfaces/history.interface';

// Without the mark, Excel reads UTF-8 as the system code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses a formula in a multi-line cell.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Returns one row per trip. Spreadsheets that use a decimal comma expect semicolons between cells. */
export function buildMileageCsv(
  records: MileageRecord[],
  formatter: UnitFormatter,
  decimalSeparator: string,
): string {
  const { distanceUnit, speedUnit } = formatter;
  const hasDecimalComma = decimalSeparator === ',';

  function formatDecimal(value: number, fractionDigits: number): string {
    return value
      .toFixed(fractionDigits)
      .replace('.', hasDecimalComma ? ',' : '.');
  }

  function formatKm(valueKm: number | null, fractionDigits: number): string {
    return valueKm === null
      ? ''
      : formatDecimal(formatter.convertFromKm(valueKm), fractionDigits);
  }

  const rows = records.map(({ trip, vehicleName, plate, readingKm }) => {
    const { start, end } = getTripEnds(trip);
    const distanceKm = trip.distanceM / 1000;
    return {
      Date: trip.startDate,
      'Start time': formatClockTime(trip.startedAt, trip.utcOffsetMin),
      'End time': formatClockTime(
        trip.startedAt + trip.durationS * 1000,
        trip.utcOffsetMin,
      ),
      Vehicle: vehicleName,
      Plate: plate,
      From: formatTripEnd(start),
      To: formatTripEnd(end),
      [`Distance (${distanceUnit})`]: formatKm(distanceKm, 2),
      [`Odometer at start (${distanceUnit})`]: formatKm(
        readingKm === null ? null : Math.max(0, readingKm - distanceKm),
        2,
      ),
      [`Odometer at end (${distanceUnit})`]: formatKm(readingKm, 2),
      'Duration (min)': formatDecimal(trip.durationS / 60, 1),
      [`Average speed (${speedUnit})`]: formatKm(trip.avgSpeedKmh, 0),
      [`Top speed (${speedUnit})`]: formatKm(trip.maxSpeedKmh, 0),
      Score: trip.score,
      Note: trip.note,
    };
  });

  return (
    BYTE_ORDER_MARK +
    Papa.unparse(rows, {
      delimiter: hasDecimalComma ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
    })
  );
}
