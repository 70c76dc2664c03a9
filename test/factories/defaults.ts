import type { LatLng } from '../../src/core/interfaces/location.interface';

/** Wednesday 10 June 2026, 12:00 UTC: the initial time of the fake clock. */
export const TEST_START_MS = Date.UTC(2026, 5, 10, 12);
export const TEST_ORIGIN: LatLng = { lat: 53.35, lng: -6.26 };
export const TEST_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
