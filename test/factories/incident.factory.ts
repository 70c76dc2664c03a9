import type { Incident } from '../../src/core/database/schema';
import { createId } from '../../src/shared/utils/id.util';
import { TEST_ORIGIN, TEST_START_MS } from './defaults';

export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  return {
    id: createId(),
    tripId: createId(),
    source: 'manual',
    timestampMs: TEST_START_MS + 30_000,
    ...TEST_ORIGIN,
    peakG: null,
    protected: true,
    ...overrides,
  };
}
