import type { OdometerEntry } from '../../src/core/database/schema';
import { createId } from '../../src/shared/utils/id.util';
import { TEST_START_MS } from './defaults';

export function buildManualEntry(
  overrides: Pick<OdometerEntry, 'vehicleId'> & Partial<OdometerEntry>,
): OdometerEntry {
  return {
    id: createId(),
    tripId: null,
    source: 'manual',
    readingKm: 50_000,
    distanceM: null,
    recordedAt: TEST_START_MS,
    ...overrides,
  };
}
