import type { QuantityParts } from './unit-formatter.util';

const MS_PER_MINUTE = 60_000;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "45 s", "18 min", "1 h 9 min", "2 h" */
export function formatDuration(durationS: number): string {
  if (Math.round(durationS) < 60) {
    return `${Math.round(durationS)} s`;
  }
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "18" and "min", or "4:12" and "h" */
export function getDurationParts(durationS: number): QuantityParts {
  const totalMinutes = Math.round(durationS / 60);
  return totalMinutes < 60
    ? { value: String(totalMinutes), unit: 'min' }
    : {
        value: `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}`,
        unit: 'h',
      };
}

/** A running timer: "0:07", "12:48", "1:02:03" */
export function formatElapsedTime(elapsedS: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedS));
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** "08:11:24", at `utcOffsetMin` minutes east of UTC, or else in the device's time zone. */
export function formatClockTimeWithSeconds(
  timestampMs: number,
  utcOffsetMin = -new Date(timestampMs).getTimezoneOffset(),
): string {
  const date = new Date(timestampMs + utcOffsetMin * MS_PER_MINUTE);
  return [date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()]
    .map(padTwoDigits)
    .join(':');
}

/** "08:11", at `utcOffsetMin` minutes east of UTC, or else in the device's time zone. */
export function formatClockTime(
  timestampMs: number,
  utcOffsetMin?: number,
): string {
  return formatClockTimeWithSeconds(timestampMs, utcOffsetMin).slice(
    0,
    'HH:mm'.length,
  );
}
