import { sumBy } from 'es-toolkit/math';

import type { Fix } from '../../../core/interfaces/location.interface';
import { MIN_MOVING_SPEED_KMH } from '../constants/scoring.constant';
import type { AcceptedFix, Leg } from '../interfaces/track.interface';
import { getReportedSpeedKmh, measureLeg } from '../utils/fix.util';

const MAX_CANDIDATE_COUNT = 4;
/** This many outliers that agree with each other show that the accepted position was the wrong one. */
const RESTART_FIX_COUNT = 15;

interface Candidate {
  fix: Fix;
  incomingLeg: Leg | null;
}

interface PositionFilter {
  addFix(fix: Fix): void;
  flush(): void;
}

/** How much the path through a fix differs in length from what its reported speed covers. */
function calculateDetourM({
  fix,
  incomingLeg,
  outgoingLeg,
}: AcceptedFix): number {
  const speedKmh = getReportedSpeedKmh(fix) ?? 0;
  return sumBy([incomingLeg, outgoingLeg], leg =>
    leg ? Math.abs(leg.distanceM - (speedKmh * leg.durationMs) / 3_600) : 0,
  );
}

/**
 * Drops jumps and non-increasing timestamps. A fix is accepted only once a later
 * fix is reachable from it, so a bad fix never becomes the reference for good ones.
 */
export function createPositionFilter(
  onAccept: (accepted: AcceptedFix) => void,
): PositionFilter {
  let lastAccepted: Fix | null = null;
  /** The first of the consecutive fixes at exactly the position of `lastAccepted`. */
  let firstAtPosition: Fix | null = null;
  /** Reachable from `lastAccepted` but not from each other: at most one is right. */
  let candidates: Candidate[] = [];
  /** Consecutive fixes that are reachable from each other but not from `lastAccepted`. */
  let outliers: Fix[] = [];

  /** Accepts the candidate with the smallest detour to `next`, which is null at the end of the track. */
  function acceptBestCandidate(next: Fix | null): AcceptedFix | null {
    let best: AcceptedFix | null = null;
    for (const { fix, incomingLeg } of candidates) {
      const outgoingLeg = next && measureLeg(fix, next);
      if (next && !outgoingLeg) {
        continue;
      }
      const nextSpeedKmh = next && getReportedSpeedKmh(next);
      const option = { fix, incomingLeg, outgoingLeg, nextSpeedKmh };
      if (!best || calculateDetourM(option) < calculateDetourM(best)) {
        best = option;
      }
    }
    if (best) {
      lastAccepted = best.fix;
      if (best.incomingLeg?.distanceM !== 0) {
        firstAtPosition = best.fix;
      }
      candidates = [];
      onAccept(best);
    }
    return best;
  }

  /**
   * A receiver that loses its signal may repeat its last position. A vehicle that was
   * moving there has had the whole outage to reach `fix`.
   */
  function measureOutageLeg(fix: Fix): Leg | null {
    return firstAtPosition &&
      (getReportedSpeedKmh(firstAtPosition) ?? 0) >= MIN_MOVING_SPEED_KMH
      ? measureLeg(firstAtPosition, fix)
      : null;
  }

  function addOutlier(fix: Fix): void {
    const previous = outliers[outliers.length - 1];
    outliers =
      previous && measureLeg(previous, fix) ? [...outliers, fix] : [fix];
    if (outliers.length === RESTART_FIX_COUNT) {
      acceptBestCandidate(null);
      lastAccepted = null;
      outliers.forEach(addFix);
    }
  }

  function addFix(fix: Fix): void {
    const newestCandidate = candidates[candidates.length - 1];
    if (
      (lastAccepted && fix.timestampMs <= lastAccepted.timestampMs) ||
      fix.timestampMs === newestCandidate?.fix.timestampMs
    ) {
      return;
    }
    const confirmed = acceptBestCandidate(fix);
    if (confirmed) {
      outliers = [];
      candidates = [{ fix, incomingLeg: confirmed.outgoingLeg }];
      return;
    }
    const incomingLeg =
      lastAccepted && (measureLeg(lastAccepted, fix) ?? measureOutageLeg(fix));
    if (lastAccepted && !incomingLeg) {
      addOutlier(fix);
      return;
    }
    outliers = [];
    candidates.push({ fix, incomingLeg });
    if (candidates.length > MAX_CANDIDATE_COUNT) {
      candidates.shift();
    }
  }

  return { addFix, flush: () => acceptBestCandidate(null) };
}
