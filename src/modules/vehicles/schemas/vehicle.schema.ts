import { z } from 'zod';

import { vehicles } from '../../../core/database/schema';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import {
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  MIN_YEAR,
} from '../constants/vehicle.constant';
import type { VehicleDetails } from '../interfaces/vehicle.interface';
import { createReadingSchema } from './reading.schema';

export interface VehicleFormValues {
  name: string;
  make: string;
  model: string;
  year: string;
  plate: string;
  fuelType: VehicleDetails['fuelType'];
  reading: string;
}

export interface ParsedVehicleForm {
  details: VehicleDetails;
  readingKm: number | null;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createVehicleSchema(
  currentYear: number,
  formatter: UnitFormatter,
): z.ZodType<ParsedVehicleForm, VehicleFormValues> {
  const maxYear = currentYear + 1;
  const yearMessage = `Enter a year from ${MIN_YEAR} to ${maxYear}.`;
  return z
    .object({
      name: createTextSchema(MAX_NAME_LENGTH).min(
        1,
        'Give this vehicle a name.',
      ),
      make: createTextSchema(MAX_NAME_LENGTH),
      model: createTextSchema(MAX_NAME_LENGTH),
      year: z
        .string()
        .transform(formatter.parseNumber)
        .pipe(
          z
            .int(yearMessage)
            .min(MIN_YEAR, yearMessage)
            .max(maxYear, yearMessage),
        ),
      plate: z
        .string()
        .toUpperCase()
        .pipe(createTextSchema(MAX_PLATE_LENGTH))
        .transform(plate => plate || null),
      fuelType: z.enum(vehicles.fuelType.enumValues),
      reading: z
        .string()
        .transform(text => text.trim() || null)
        .pipe(createReadingSchema(formatter).nullable()),
    })
    .transform(({ reading, ...details }) => ({ details, readingKm: reading }));
}
