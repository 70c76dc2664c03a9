import type { Trip, Vehicle } from '../../../core/database/schema';
import type { SharedFile } from '../../../core/interfaces/share-sheet.interface';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { RoutePoint } from '../../scoring';
import type { Moment } from './moment.interface';
import type { TimelineSegment, TimeRange } from './timeline.interface';

export interface HashedFile extends SharedFile {
  sizeBytes: number;
  /** Calculated from the exported bytes. */
  sha256: string;
}

export interface EvidenceSegment extends TimelineSegment {
  /** Null for a segment that is not part of the export. */
  file: HashedFile | null;
}

/** Everything that the evidence summary states. */
export interface Evidence {
  trip: Trip;
  vehicle: Vehicle;
  moment: Moment;
  /** The incident window of `moment`, limited to the trip. The three lists below cover it. */
  period: TimeRange;
  markedMoments: Moment[];
  points: RoutePoint[];
  segments: EvidenceSegment[];
  routeFile: HashedFile;
  exportedAt: number;
  formatter: UnitFormatter;
}
