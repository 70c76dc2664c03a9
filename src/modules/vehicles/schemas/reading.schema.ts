import { z } from 'zod';

import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { MAX_READING_KM } from '../constants/vehicle.constant';

/** Parses a reading typed in the formatter's units into kilometres. */
export function createReadingSchema(
  formatter: UnitFormatter,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter the reading on your dashboard.')
    .transform(formatter.parseNumber)
    .pipe(
      z.number(`Enter a number, like ${formatter.formatNumber(50_012.4, 1)}.`),
    )
    .transform(formatter.convertToKm)
    .pipe(
      z
        .number()
        .max(
          MAX_READING_KM,
          `That's too high. The most is ${formatter.formatOdometer(MAX_READING_KM)}.`,
        ),
    );
}
