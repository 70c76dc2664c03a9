import { formatDate } from '../../../shared/utils/date-format.util';
import { toLocalDate } from '../../../shared/utils/local-date.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { ReadingConflict } from '../interfaces/odometer.interface';

export interface ConflictDescription {
  title: string;
  message: string;
}

/** Three fraction digits would look like a thousands group. */
const MAX_FRACTION_DIGITS = 2;

/** Says how `text` is parsed, so that a misread separator is seen before saving. */
export function describeParsedReading(
  text: string,
  formatter: UnitFormatter,
): string | undefined {
  const reading = formatter.parseNumber(text);
  if (reading === null) {
    return undefined;
  }
  const [, fraction = ''] = String(reading).split('.');
  const value = formatter.formatNumber(
    reading,
    Math.min(fraction.length, MAX_FRACTION_DIGITS),
  );
  return `Saves as ${value} ${formatter.distanceUnit}`;
}

export function describeConflict(
  readingKm: number,
  { kind, entry }: ReadingConflict,
  formatter: UnitFormatter,
): ConflictDescription {
  const entryDate = formatDate(toLocalDate(entry.recordedAt));
  return {
    title:
      kind === 'lower'
        ? 'Lower than the last reading'
        : 'Higher than a later reading',
    message: `You entered ${formatter.formatOdometer(readingKm)}, but the odometer read ${formatter.formatOdometer(entry.readingKm)} on ${entryDate}.`,
  };
}
