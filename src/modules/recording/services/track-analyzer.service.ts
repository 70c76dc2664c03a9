import {
  createTripScorer,
  type ScoredEvent,
  type ScorerOutput,
  type ScorerTotals,
  type ScoringOptions,
  type TripScorer,
} from '../../scoring';
import {
  createTrackOverviewBuilder,
  type TrackSummary,
} from '../../trips/utils/track-overview.util';

export interface TrackAnalysis extends TrackSummary {
  totals: ScorerTotals;
}

/** A scorer that also builds the track overview. Recording and recovery feed it the same fixes. */
interface TrackAnalyzer extends TripScorer {
  /** The cost does not depend on the number of fixes. */
  buildAnalysis(): TrackAnalysis;
}

/** An event that grows is emitted again under the same key. */
export function getEventKey({ type, timestampMs }: ScoredEvent): string {
  return `${type}:${timestampMs}`;
}

export function createTrackAnalyzer(options: ScoringOptions): TrackAnalyzer {
  const scorer = createTripScorer(options);
  const overviewBuilder = createTrackOverviewBuilder();

  function collectPoints(output: ScorerOutput): ScorerOutput {
    output.points.forEach(overviewBuilder.addPoint);
    return output;
  }

  return {
    ...scorer,
    addFix: fix => collectPoints(scorer.addFix(fix)),
    finish: () => collectPoints(scorer.finish()),
    buildAnalysis: () => ({
      ...overviewBuilder.build(),
      totals: scorer.getTotals(),
    }),
  };
}
