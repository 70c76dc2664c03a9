import type { DrivingEvent } from '../../src/core/database/schema';
import { createId } from '../../src/shared/utils/id.util';
import { TEST_ORIGIN, TEST_START_MS } from './defaults';

export function buildEvent(
  overrides: Partial<DrivingEvent> = {},
): DrivingEvent {
  return {
    id: createId(),
    tripId: createId(),
    type: 'harsh_brake',
    timestampMs: TEST_START_MS + 30_000,
    ...TEST_ORIGIN,
    severity: 2,
    durationMs: 1000,
    startSpeedKmh: 80,
    endSpeedKmh: 61,
    peakSpeedKmh: 80,
    dismissed: false,
    ...overrides,
  };
}
