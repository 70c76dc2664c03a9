import { median } from 'es-toolkit/math';
import Papa from 'papaparse';

import type { Fix } from '../../src/core/interfaces/location.interface';
import type { MotionSample } from '../../src/core/interfaces/motion.interface';
import { KMH_PER_MPS } from '../../src/shared/utils/geo.util';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const UNKNOWN_PATTERN = /^(|na|n\/a|nan|null|none)$/i;
/** Spreadsheets save 1767261660000 as 1.76726E+12, which loses the time of day. */
const ROUNDED_TIMESTAMP_PATTERN = /^\d(\.\d{1,8})?e\+?12$/i;

interface CsvRow {
  /** Null for an empty cell or an absent column. */
  getOptionalNumber(column: string): number | null;
  getNumber(column: string): number;
}

function normalizeHeader(cells: string[]): string[] {
  return cells.map(cell => cell.trim().toLowerCase().replace(/\s+/g, '_'));
}

function createRow(
  header: string[],
  cells: string[],
  lineNumber: number,
  delimiter: string,
): CsvRow {
  function getOptionalNumber(column: string): number | null {
    const cell = (cells[header.indexOf(column)] ?? '').trim();
    if (UNKNOWN_PATTERN.test(cell)) {
      return null;
    }
    // Semicolon-separated files come from locales with a decimal comma.
    const text = delimiter === ';' ? cell.replace(',', '.') : cell;
    if (!NUMBER_PATTERN.test(text)) {
      throw new Error(
        `line ${lineNumber}: ${column} must be a plain number such as 1234.5, got "${cell}"`,
      );
    }
    if (ROUNDED_TIMESTAMP_PATTERN.test(text)) {
      throw new Error(
        `line ${lineNumber}: ${column} "${cell}" is rounded; export it with all its digits`,
      );
    }
    return Number(text);
  }

  function getNumber(column: string): number {
    const value = getOptionalNumber(column);
    if (value === null) {
      throw new Error(`line ${lineNumber}: ${column} has no value`);
    }
    return value;
  }

  if (cells.slice(header.length).some(cell => cell.trim() !== '')) {
    throw new Error(
      `line ${lineNumber}: ${cells.length} cells, but the header has ${header.length}`,
    );
  }
  return { getOptionalNumber, getNumber };
}

function parseRows(text: string, requiredColumns: string[]): CsvRow[] {
  const { data, errors, meta } = Papa.parse<string[]>(
    text.replace(/\r\n?/g, '\n'),
    {
      delimiter:
        /^.*timestamp.ms.*$/im.exec(text)?.[0].match(/[,;\t]/)?.[0] ?? ',',
    },
  );
  if (errors.length > 0) {
    throw new Error(`line ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }
  const headerIndex = data.findIndex(cells =>
    normalizeHeader(cells).includes('timestamp_ms'),
  );
  if (headerIndex < 0) {
    throw new Error(
      `no header row; expected a UTF-8 CSV file with the columns ${requiredColumns.join(', ')}`,
    );
  }
  const header = normalizeHeader(data[headerIndex]);
  const missingColumns = requiredColumns.filter(
    column => !header.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `missing columns: ${missingColumns.join(', ')} (--motion reads sensor files; without it, GPS tracks)`,
    );
  }
  const rows = data.flatMap((cells, index) =>
    index > headerIndex && cells.some(cell => cell.trim() !== '')
      ? [createRow(header, cells, index + 1, meta.delimiter)]
      : [],
  );
  if (rows.length === 0) {
    throw new Error('no data rows after the header');
  }
  return rows;
}

/** Catches timestamps in seconds or microseconds, which would otherwise score as an empty trip. */
function checkTimestampUnit(
  rows: readonly { timestampMs: number }[],
  minIntervalMs: number,
  maxIntervalMs: number,
): void {
  const intervalMs = median(
    rows
      .slice(1)
      .map((row, index) => row.timestampMs - rows[index].timestampMs)
      .filter(differenceMs => differenceMs !== 0),
  );
  if (intervalMs < minIntervalMs || intervalMs > maxIntervalMs) {
    throw new Error(
      `timestamp_ms changes by ${intervalMs} a row, expected ${minIntervalMs} to ${maxIntervalMs}; timestamps must be ascending milliseconds`,
    );
  }
}

/** A row without a position is a moment without a fix, and is skipped. */
export function parseFixes(text: string): Fix[] {
  const fixes = parseRows(text, [
    'timestamp_ms',
    'latitude',
    'longitude',
  ]).flatMap(row => {
    const timestampMs = row.getNumber('timestamp_ms');
    const lat = row.getOptionalNumber('latitude');
    const lng = row.getOptionalNumber('longitude');
    const speedMps = row.getOptionalNumber('speed_mps');
    if (lat === null || lng === null) {
      return [];
    }
    return {
      timestampMs,
      lat,
      lng,
      speedKmh: speedMps === null ? null : speedMps * KMH_PER_MPS,
      accuracyM: row.getOptionalNumber('accuracy_m'),
      heading: row.getOptionalNumber('heading_deg'),
    };
  });
  if (fixes.length === 0) {
    throw new Error('no row has both a latitude and a longitude');
  }
  checkTimestampUnit(fixes, 20, 900_000);
  return fixes;
}

export function parseMotionSamples(text: string): MotionSample[] {
  const samples = parseRows(text, [
    'timestamp_ms',
    'accel_x',
    'accel_y',
    'accel_z',
  ]).map(row => {
    const x = row.getOptionalNumber('gyro_x');
    const y = row.getOptionalNumber('gyro_y');
    const z = row.getOptionalNumber('gyro_z');
    return {
      timestampMs: row.getNumber('timestamp_ms'),
      acceleration: {
        x: row.getNumber('accel_x'),
        y: row.getNumber('accel_y'),
        z: row.getNumber('accel_z'),
      },
      rotationRate: x === null || y === null || z === null ? null : { x, y, z },
    };
  });
  checkTimestampUnit(samples, 1.5, 1_000);
  return samples;
}
