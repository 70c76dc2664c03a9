import {
  isSegmentInIncidentWindow,
  isSegmentProtectedByIncidents,
} from '../incident-window.util';

const INCIDENT_MS = 1_000_000;

it.each([
  ['ends exactly 2 minutes before', -180_000, 60_000, false],
  ['ends 1 ms inside the window', -179_999, 60_000, true],
  ['holds the incident', -30_000, 60_000, true],
  ['starts 1 ms inside the window', 59_999, 60_000, true],
  ['starts exactly 1 minute after', 60_000, 60_000, false],
  ['has no duration yet and may reach the window', -150_000, 0, true],
])(
  'decides whether an incident covers a segment that %s',
  (_case, offsetMs, durationMs, expected) => {
    const segment = { startedAt: INCIDENT_MS + offsetMs, durationMs };

    expect(isSegmentInIncidentWindow(segment, INCIDENT_MS)).toBe(expected);
  },
);

it('protects nothing for an unprotected incident', () => {
  const segment = { startedAt: INCIDENT_MS, durationMs: 60_000 };

  expect(
    isSegmentProtectedByIncidents(segment, [
      { timestampMs: INCIDENT_MS, protected: false },
    ]),
  ).toBe(false);
});
