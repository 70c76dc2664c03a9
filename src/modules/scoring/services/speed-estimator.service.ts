import type { Fix } from '../../../core/interfaces/location.interface';
import { calculateDistanceM } from '../../../shared/utils/geo.util';
import {
  MAX_FIX_INTERVAL_MS,
  MIN_MOVING_SPEED_KMH,
} from '../constants/scoring.constant';
import type {
  AcceptedFix,
  Leg,
  TrackSample,
} from '../interfaces/track.interface';
import { calculateSpeedKmh, getReportedSpeedKmh } from '../utils/fix.util';

const TRAVEL_WINDOW_MS = 4_000;
const MIN_TRAVEL_DISTANCE_M = 20;
/** Displacement divided by path length. Drift doubles back; travel does not. */
const MIN_TRAVEL_STRAIGHTNESS = 0.9;
/** A reported speed this many times above or below that of the positions is wrong. */
const CONTRADICTION_FACTOR = 2.5;
/** Rounded coordinates alone can cause a smaller difference between speeds and positions. */
const MIN_FAULT_KMH = 6;
/** The positions must show this share of a dip or peak for it to be real. */
const MIN_SPIKE_SHARE_IN_POSITIONS = 2 / 3;
/** Losing and regaining this much in consecutive seconds takes 1.3 g each way. */
const IMPOSSIBLE_SPIKE_KMH = 45;

interface SpeedEstimator {
  estimateSample(accepted: AcceptedFix): TrackSample;
  /** The speed to display for the newest `fix`, which no later fix has confirmed yet. */
  estimateLiveSpeedKmh(fix: Fix): number | null;
}

function calculateMedian(a: number, b: number, c: number): number {
  return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}

/** A speed with only one known neighbour is a spike if physics and the positions both rule it out. */
function isEdgeSpike(
  speedKmh: number,
  neighbourSpeedKmh: number | null,
  leg: Leg | null,
): boolean {
  return (
    neighbourSpeedKmh !== null &&
    leg !== null &&
    leg.durationMs <= MAX_FIX_INTERVAL_MS &&
    Math.abs(speedKmh - neighbourSpeedKmh) > IMPOSSIBLE_SPIKE_KMH &&
    Math.abs(leg.speedKmh - neighbourSpeedKmh) < MIN_FAULT_KMH
  );
}

/** A speed that the next fix reverses, and that the positions or physics rule out. */
function isSpike(
  speedKmh: number,
  previousSpeedKmh: number | null,
  { incomingLeg, outgoingLeg, nextSpeedKmh }: AcceptedFix,
): boolean {
  if (
    previousSpeedKmh === null ||
    nextSpeedKmh === null ||
    !incomingLeg ||
    !outgoingLeg
  ) {
    return (
      isEdgeSpike(speedKmh, previousSpeedKmh, incomingLeg) ||
      isEdgeSpike(speedKmh, nextSpeedKmh, outgoingLeg)
    );
  }
  const spikeKmh =
    speedKmh - calculateMedian(previousSpeedKmh, speedKmh, nextSpeedKmh);
  if (
    Math.abs(spikeKmh) < MIN_FAULT_KMH ||
    Math.min(incomingLeg.durationMs, outgoingLeg.durationMs) >
      MAX_FIX_INTERVAL_MS
  ) {
    return false;
  }
  // For a real dip or peak, this difference equals spikeKmh.
  const spikeInPositionsKmh =
    incomingLeg.speedKmh +
    outgoingLeg.speedKmh -
    previousSpeedKmh -
    nextSpeedKmh;
  return (
    Math.abs(spikeKmh) > IMPOSSIBLE_SPIKE_KMH ||
    (spikeInPositionsKmh / spikeKmh < MIN_SPIKE_SHARE_IN_POSITIONS &&
      Math.abs(spikeKmh - spikeInPositionsKmh) >= MIN_FAULT_KMH)
  );
}

/** Whether `leg` is far faster, or far slower, than both speeds. */
function contradictsLeg(
  leg: Leg | null,
  speedKmh: number,
  otherSpeedKmh = speedKmh,
): boolean {
  return (
    leg !== null &&
    Math.abs(leg.speedKmh - speedKmh) >= MIN_FAULT_KMH &&
    (leg.speedKmh > CONTRADICTION_FACTOR * Math.max(speedKmh, otherSpeedKmh) ||
      leg.speedKmh < Math.min(speedKmh, otherSpeedKmh) / CONTRADICTION_FACTOR)
  );
}

/**
 * Keeps the reported speed unless it is shown to be a fault. A faulty or missing
 * speed is derived from the positions where they are clear, and is null elsewhere.
 */
export function createSpeedEstimator(): SpeedEstimator {
  /** The samples of the last TRAVEL_WINDOW_MS, oldest first. */
  let history: TrackSample[] = [];
  let pathLengthM = 0;
  let previousLegSpeedKmh = 0;
  let lastStationaryLegMs = -Infinity;

  function isTravelling(fix: Fix): boolean {
    if (
      history.length < 2 ||
      fix.timestampMs - history[0].point.timestampMs < TRAVEL_WINDOW_MS ||
      lastStationaryLegMs > history[0].point.timestampMs
    ) {
      return false;
    }
    const displacementM = calculateDistanceM(history[0].point, fix);
    return (
      displacementM >= MIN_TRAVEL_DISTANCE_M &&
      displacementM >=
        MIN_TRAVEL_STRAIGHTNESS * (pathLengthM - history[0].pathLengthM)
    );
  }

  function deriveSpeedKmh({
    fix,
    incomingLeg,
    outgoingLeg,
  }: AcceptedFix): number | null {
    if (!incomingLeg) {
      return null;
    }
    if (isTravelling(fix)) {
      return calculateMedian(
        previousLegSpeedKmh,
        incomingLeg.speedKmh,
        outgoingLeg?.speedKmh ?? previousLegSpeedKmh,
      );
    }
    const origin = history[0].point;
    const netSpeedKmh = calculateSpeedKmh(
      calculateDistanceM(origin, fix),
      fix.timestampMs - origin.timestampMs,
    );
    return netSpeedKmh < MIN_MOVING_SPEED_KMH ? 0 : null;
  }

  /** One of several consecutive speeds, typically zeros, that steady travel contradicts. */
  function isStuck(
    speedKmh: number,
    { fix, incomingLeg, outgoingLeg, nextSpeedKmh }: AcceptedFix,
  ): boolean {
    return (
      contradictsLeg(incomingLeg, speedKmh) &&
      isTravelling(fix) &&
      (!history[history.length - 1].isSpeedReported ||
        contradictsLeg(outgoingLeg, speedKmh, nextSpeedKmh ?? speedKmh))
    );
  }

  function isFault(speedKmh: number, accepted: AcceptedFix): boolean {
    const previousSpeedKmh =
      history[history.length - 1]?.point.speedKmh ?? null;
    return (
      isSpike(speedKmh, previousSpeedKmh, accepted) ||
      isStuck(speedKmh, accepted)
    );
  }

  function estimateSample(accepted: AcceptedFix): TrackSample {
    const { fix, incomingLeg } = accepted;
    if (!incomingLeg) {
      history = [];
    } else if (incomingLeg.speedKmh < MIN_MOVING_SPEED_KMH) {
      lastStationaryLegMs = fix.timestampMs;
    }
    pathLengthM += incomingLeg?.distanceM ?? 0;
    while (
      history.length > 2 &&
      fix.timestampMs - history[1].point.timestampMs >= TRAVEL_WINDOW_MS
    ) {
      history.shift();
    }

    const reportedKmh = getReportedSpeedKmh(fix);
    const isSpeedReported =
      reportedKmh !== null && !isFault(reportedKmh, accepted);
    const speedKmh = isSpeedReported ? reportedKmh : deriveSpeedKmh(accepted);
    const point = {
      timestampMs: fix.timestampMs,
      lat: fix.lat,
      lng: fix.lng,
      speedKmh,
    };
    const sample = { point, isSpeedReported, pathLengthM };

    history.push(sample);
    previousLegSpeedKmh = incomingLeg?.speedKmh ?? 0;
    return sample;
  }

  function estimateLiveSpeedKmh(fix: Fix): number | null {
    const reportedKmh = getReportedSpeedKmh(fix);
    const latest = history[history.length - 1];
    if (
      !latest ||
      latest.point.speedKmh === null ||
      fix.timestampMs - latest.point.timestampMs > MAX_FIX_INTERVAL_MS
    ) {
      return reportedKmh;
    }
    const isPlausible =
      latest.isSpeedReported &&
      reportedKmh !== null &&
      Math.abs(reportedKmh - latest.point.speedKmh) <= IMPOSSIBLE_SPIKE_KMH;
    return isPlausible ? reportedKmh : latest.point.speedKmh;
  }

  return { estimateSample, estimateLiveSpeedKmh };
}
