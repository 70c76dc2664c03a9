import { addMinutes } from 'date-fns/addMinutes';
import { round } from 'es-toolkit/math';

import type { Trip, VideoSegment } from '../../../../core/database/schema';
import { formatDate } from '../../../../shared/utils/date-format.util';
import {
  formatClockTime,
  formatClockTimeWithSeconds,
} from '../../../../shared/utils/time-format.util';
import type { UnitFormatter } from '../../../../shared/utils/unit-formatter.util';

/** Returns `YYYY-MM-DD` at `utcOffsetMin`, whatever the device's time zone is now. */
function getDateAtOffset(timestampMs: number, utcOffsetMin: number): string {
  return addMinutes(timestampMs, utcOffsetMin).toISOString().split('T')[0];
}

/** "Friday 8 January 2027" */
export function formatFullDate(
  timestampMs: number,
  utcOffsetMin: number,
): string {
  return formatDate(
    getDateAtOffset(timestampMs, utcOffsetMin),
    'EEEE d MMMM yyyy',
  );
}

/** "UTC+05:30" */
export function formatUtcOffset(utcOffsetMin: number): string {
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${formatClockTime(0, Math.abs(utcOffsetMin))}`;
}

/** "−0.4 s" */
export function formatOffsetS(
  offsetS: number,
  formatter: UnitFormatter,
  fractionDigits = 0,
): string {
  const magnitudeS = round(Math.abs(offsetS), fractionDigits);
  const sign = offsetS < 0 ? '−' : '+';
  return `${magnitudeS === 0 ? '' : sign}${formatter.formatNumber(magnitudeS, fractionDigits)} s`;
}

/** "2027-01-08 08:11:24 UTC" */
export function formatUtcTime(timestampMs: number): string {
  return `${getDateAtOffset(timestampMs, 0)} ${formatClockTimeWithSeconds(timestampMs, 0)} UTC`;
}

/** "clearmile-2027-01-08-081124-route.gpx". Names hold no typed text and sort by time. */
export function formatExportFileName(
  { utcOffsetMin }: Pick<Trip, 'utcOffsetMin'>,
  timestampMs: number,
  suffix: string,
): string {
  const time = formatClockTimeWithSeconds(timestampMs, utcOffsetMin).replace(
    /:/g,
    '',
  );
  return `clearmile-${getDateAtOffset(timestampMs, utcOffsetMin)}-${time}-${suffix}`;
}

export function getVideoExtension({
  mediaType,
}: Pick<VideoSegment, 'mediaType'>): string {
  return mediaType === 'video/quicktime' ? 'mov' : mediaType.split('/')[1];
}
