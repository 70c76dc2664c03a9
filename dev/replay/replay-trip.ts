import type { Fix } from '../../src/core/interfaces/location.interface';
import type { MotionSample } from '../../src/core/interfaces/motion.interface';
import {
  calculateScore,
  createTripScorer,
  type Impact,
  type RoutePoint,
  type ScoredEvent,
  type ScorerTotals,
  type ScoringOptions,
} from '../../src/modules/scoring';
import { METRES_PER_LATITUDE_DEGREE } from '../../src/shared/utils/geo.util';

const DEFAULT_OPTIONS: ScoringOptions = {
  sensitivity: 'normal',
  speedCapKmh: null,
};

export interface ReplayResult extends ScorerTotals {
  durationS: number;
  score: number | null;
  points: RoutePoint[];
  events: ScoredEvent[];
  impacts: Impact[];
}

/** Runs a whole trip's inputs through the app's scorer, in the order given. */
export function replayTrip(
  inputs: readonly (Fix | MotionSample)[],
  options: Partial<ScoringOptions> = {},
): ReplayResult {
  const scorer = createTripScorer({ ...DEFAULT_OPTIONS, ...options });
  const outputs = inputs.map(input =>
    'acceleration' in input
      ? scorer.addMotionSample(input)
      : scorer.addFix(input),
  );
  outputs.push(scorer.finish());

  const latestEvents = new Map(
    outputs
      .flatMap(output => output.events)
      .map(event => [`${event.type}:${event.timestampMs}`, event]),
  );
  const events = [...latestEvents.values()].sort(
    (a, b) => a.timestampMs - b.timestampMs,
  );
  const totals = scorer.getTotals();
  const { firstPoint, lastPoint, distanceM } = totals;
  const durationS =
    firstPoint && lastPoint
      ? Math.round((lastPoint.timestampMs - firstPoint.timestampMs) / 1_000)
      : 0;
  return {
    ...totals,
    durationS,
    score: calculateScore({ events, distanceM, durationS }),
    points: outputs.flatMap(output => output.points),
    events,
    impacts: outputs.flatMap(output => output.impacts),
  };
}

/** Interleaves `samples` with one fix a second of a vehicle that drives east along the equator. */
export function addSteadyFixes(
  samples: readonly MotionSample[],
  speedKmh: number,
): (Fix | MotionSample)[] {
  let lastFixMs = -Infinity;
  return samples.flatMap(sample => {
    const { timestampMs } = sample;
    if (Math.abs(timestampMs - lastFixMs) < 1_000) {
      return [sample];
    }
    lastFixMs = timestampMs;
    const distanceM =
      ((timestampMs - samples[0].timestampMs) * speedKmh) / 3_600;
    const lng = distanceM / METRES_PER_LATITUDE_DEGREE;
    return [
      { timestampMs, lat: 0, lng, speedKmh, accuracyM: null, heading: 90 },
      sample,
    ];
  });
}
