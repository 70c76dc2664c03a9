import type { Fix } from '../../../core/interfaces/location.interface';
import type { MotionSample } from '../../../core/interfaces/motion.interface';
import { PHONE_MOTION_MIN_SPEED_KMH } from '../constants/scoring.constant';
import type {
  Impact,
  RoutePoint,
  ScoredEvent,
  ScorerOutput,
  ScorerTotals,
  ScoringOptions,
  TripScorer,
} from '../interfaces/scoring.interface';
import type {
  AcceptedFix,
  PointWithSpeed,
} from '../interfaces/track.interface';
import { hasSpeed, isUsableFix } from '../utils/fix.util';
import { calculateThresholds } from '../utils/threshold.util';
import { calculateMagnitude } from '../utils/vector.util';
import { createDistanceAccumulator } from './distance-accumulator.service';
import { createHarshEventDetector } from './harsh-event-detector.service';
import { createImpactDetector } from './impact-detector.service';
import { createPhoneMotionDetector } from './phone-motion-detector.service';
import { createPositionFilter } from './position-filter.service';
import { createSpeedEstimator } from './speed-estimator.service';
import { createSpeedingDetector } from './speeding-detector.service';

/** The first motion sample after a pause stands for no more time than this. */
const MAX_MOTION_INTERVAL_MS = 200;
/** An older point says nothing about the vehicle's present speed. */
const MAX_POINT_AGE_MS = 5_000;
/** A collision can throw the phone from its mount, which must not cost points. */
const IMPACT_GRACE_PERIOD_MS = 30_000;
/** Shared by all outputs, because nearly every one has no event and no impact. */
const EMPTY_LIST: readonly never[] = [];

function isUsableSample({
  timestampMs,
  acceleration,
  rotationRate,
}: MotionSample): boolean {
  const accelerationMps2 = calculateMagnitude(acceleration);
  return (
    Number.isFinite(timestampMs) &&
    Number.isFinite(accelerationMps2) &&
    accelerationMps2 > 0 &&
    (rotationRate === null || Number.isFinite(calculateMagnitude(rotationRate)))
  );
}

/** Scores one trip incrementally, in constant time and memory per fix or motion sample. */
export function createTripScorer(options: ScoringOptions): TripScorer {
  const totals: ScorerTotals = {
    distanceM: 0,
    maxSpeedKmh: 0,
    currentSpeedKmh: null,
    firstPoint: null,
    lastPoint: null,
    lastMovementMs: null,
  };
  let points: RoutePoint[] = [];
  let events: readonly ScoredEvent[] = EMPTY_LIST;
  let impacts: readonly Impact[] = EMPTY_LIST;
  let lastMotionSampleMs = Infinity;
  let lastImpactMs = -Infinity;

  const thresholds = calculateThresholds(options);
  const positionFilter = createPositionFilter(handleAcceptedFix);
  const speedEstimator = createSpeedEstimator();
  const distanceAccumulator = createDistanceAccumulator();
  const harshEventDetector = createHarshEventDetector(
    thresholds.harshChangeKmhPerS,
    handleEvent,
  );
  const speedingDetector = createSpeedingDetector(thresholds, handleEvent);
  const phoneMotionDetector = createPhoneMotionDetector(handleEvent);
  const impactDetector = createImpactDetector(handleImpact);

  function handleEvent(event: ScoredEvent): void {
    events = [...events, event];
  }

  function handleImpact(impact: Impact): void {
    lastImpactMs = impact.timestampMs;
    impacts = [...impacts, impact];
  }

  function handleAcceptedFix(accepted: AcceptedFix): void {
    const sample = speedEstimator.estimateSample(accepted);
    const { point } = sample;
    points.push(point);
    totals.firstPoint ??= point;
    totals.lastPoint = point;

    const addedDistanceM = distanceAccumulator.measureAddedDistanceM(
      sample,
      accepted,
    );
    if (addedDistanceM > 0) {
      totals.distanceM += addedDistanceM;
      totals.lastMovementMs = point.timestampMs;
    }
    harshEventDetector.addSample(sample);
    if (hasSpeed(point)) {
      totals.maxSpeedKmh = Math.max(totals.maxSpeedKmh, point.speedKmh);
      speedingDetector.addPoint(point);
    }
  }

  /** The vehicle's latest point, or null while phone motion does not count. */
  function getMovingVehicle(timestampMs: number): PointWithSpeed | null {
    const point = totals.lastPoint;
    return point &&
      hasSpeed(point) &&
      point.speedKmh > PHONE_MOTION_MIN_SPEED_KMH &&
      timestampMs - point.timestampMs <= MAX_POINT_AGE_MS &&
      timestampMs - lastImpactMs > IMPACT_GRACE_PERIOD_MS
      ? point
      : null;
  }

  function takeOutput(): ScorerOutput {
    const output = { points, events, impacts };
    points = [];
    events = EMPTY_LIST;
    impacts = EMPTY_LIST;
    return output;
  }

  function addFix(fix: Fix): ScorerOutput {
    if (isUsableFix(fix)) {
      positionFilter.addFix(fix);
      totals.currentSpeedKmh = speedEstimator.estimateLiveSpeedKmh(fix);
    } else {
      totals.currentSpeedKmh = null;
    }
    return takeOutput();
  }

  function addMotionSample(sample: MotionSample): ScorerOutput {
    if (isUsableSample(sample)) {
      const elapsedMs = sample.timestampMs - lastMotionSampleMs;
      const intervalMs = Math.max(
        0,
        Math.min(elapsedMs, MAX_MOTION_INTERVAL_MS),
      );
      lastMotionSampleMs = sample.timestampMs;
      impactDetector.addSample(sample, intervalMs);
      phoneMotionDetector.addSample(
        sample,
        intervalMs,
        getMovingVehicle(sample.timestampMs),
      );
    }
    return takeOutput();
  }

  function finish(): ScorerOutput {
    positionFilter.flush();
    harshEventDetector.flush();
    impactDetector.flush();
    return takeOutput();
  }

  return { addFix, addMotionSample, finish, getTotals: () => ({ ...totals }) };
}
