import { type ApiError, toApiError } from '../../../core/api/api-error';
import type { CrashReporter } from '../../../core/interfaces/crash-reporter.interface';

/** Reports `error` unless it is an ordinary HTTP or network failure. */
export function reportUnexpectedError(
  error: unknown,
  crashReporter: CrashReporter,
): void {
  if (toApiError(error).code === 'unexpected_error') {
    crashReporter.reportError(error);
  }
}

/** The fields that a driver can correct, by their API name. */
const FIELD_LABELS: Partial<Record<string, string>> = {
  name: 'name',
  make: 'make',
  model: 'model',
  year: 'year',
  plate: 'plate',
  note: 'note',
  readingKm: 'reading',
  speedCapKmh: 'speed cap',
};

/** "Some of the details aren't valid. Check the year." */
export function describeFailure({ message, fieldErrors }: ApiError): string {
  const labels = Object.keys(fieldErrors).flatMap(
    field => FIELD_LABELS[field] ?? [],
  );
  return labels.length > 0
    ? `${message} Check the ${labels.join(' and ')}.`
    : message;
}
