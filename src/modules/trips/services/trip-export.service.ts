import { sortBy } from 'es-toolkit/array';

import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { SharedFile } from '../../../core/interfaces/share-sheet.interface';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { RoutePoint } from '../../scoring';
import type { EvidenceSegment } from '../interfaces/evidence.interface';
import type { Moment } from '../interfaces/moment.interface';
import type {
  TimelineSegment,
  TimeRange,
} from '../interfaces/timeline.interface';
import type { TripDetail } from '../interfaces/trip.interface';
import { renderEvidenceSummary } from '../utils/export/evidence-summary.util';
import { formatExportFileName } from '../utils/export/export-format.util';
import { renderGpx } from '../utils/export/gpx.util';
import {
  getIncidentWindow,
  isSegmentInIncidentWindow,
} from '../utils/incident-window.util';
import { listMoments } from '../utils/moment.util';
import { buildTimeline, isInRange } from '../utils/timeline.util';
import { findNearestPoint } from '../utils/track-sample.util';
import { redactTripEnds } from '../utils/trip-title.util';
import {
  createFileSharing,
  type FileSharing,
  type StagingDirectory,
} from './file-sharing.service';
import {
  createSegmentFileService,
  type SegmentFileDependencies,
} from './segment-file.service';
import type { TrackService } from './track.service';

interface TripExportDependencies extends SegmentFileDependencies {
  accountDirectory: string;
  adapters: Adapters;
  tracks: TrackService;
}

interface EvidenceOptions {
  moment: Moment;
  formatter: UnitFormatter;
  /** Lists the segments that only the server has as gaps, instead of downloading them. */
  isLocalOnly?: boolean;
}

/** No export changes an original or leaves a temporary file. */
export interface TripExports extends Omit<FileSharing, 'shareFiles'> {
  shareSegment(detail: TripDetail, segment: TimelineSegment): Promise<void>;
  shareRoute(detail: TripDetail, formatter: UnitFormatter): Promise<void>;
  /** Evidence goes to a third party, so it holds no position from outside the incident window. */
  shareEvidence(detail: TripDetail, options: EvidenceOptions): Promise<void>;
}

export function createTripExports(
  dependencies: TripExportDependencies,
): TripExports {
  const { accountDirectory, adapters, tracks } = dependencies;
  const { shareFiles, ...fileSharing } = createFileSharing(
    adapters,
    accountDirectory,
  );
  const { findLocalFile, findOrDownloadFile, hashFile } =
    createSegmentFileService(dependencies);

  /** Without `range` the file covers the whole trip. */
  async function writeRouteFile(
    directory: StagingDirectory,
    detail: TripDetail,
    formatter: UnitFormatter,
    range?: TimeRange,
  ): Promise<{ file: SharedFile; moments: Moment[]; points: RoutePoint[] }> {
    const { trip } = detail;
    await tracks.loadOverview(trip);
    const points = await tracks.listPoints(trip, range);
    // An incident stores the last position known at the time. The summary states the nearest one.
    const incidents = detail.incidents.map(incident => {
      const { lat, lng } =
        findNearestPoint(points, incident.timestampMs) ?? incident;
      return { ...incident, lat, lng };
    });
    const moments = listMoments({ ...detail, incidents }, formatter).filter(
      ({ timestampMs }) => !range || isInRange(timestampMs, range),
    );
    const startMs = Math.max(trip.startedAt, range?.startMs ?? 0);
    const file = await directory.writeTextFile({
      fileName: formatExportFileName(trip, startMs, 'route.gpx'),
      mediaType: 'application/gpx+xml',
      content: renderGpx(trip, points, moments),
    });
    return { file, moments, points };
  }

  async function prepareEvidence(
    directory: StagingDirectory,
    detail: TripDetail,
    { moment, formatter, isLocalOnly }: EvidenceOptions,
  ): Promise<SharedFile[]> {
    const trip = redactTripEnds(detail.trip);
    const timeline = buildTimeline(detail);
    const incidentWindow = getIncidentWindow(moment.timestampMs);
    const route = await writeRouteFile(
      directory,
      { ...detail, trip },
      formatter,
      incidentWindow,
    );

    // One at a time: after a failure no download may still be writing into the deleted directory.
    const segments: EvidenceSegment[] = [];
    for (const target of timeline.segments) {
      if (isSegmentInIncidentWindow(target.segment, moment.timestampMs)) {
        const file = isLocalOnly
          ? await findLocalFile(trip, target)
          : await findOrDownloadFile(trip, target, directory.path);
        segments.push({ ...target, file });
      }
    }

    const summaryFile = await directory.writeTextFile({
      fileName: formatExportFileName(trip, moment.timestampMs, 'summary.html'),
      mediaType: 'text/html',
      content: renderEvidenceSummary({
        trip,
        vehicle: detail.vehicle,
        moment,
        period: {
          startMs: Math.max(incidentWindow.startMs, timeline.startMs),
          endMs: Math.min(incidentWindow.endMs, timeline.endMs),
        },
        markedMoments: sortBy(route.moments, ['timestampMs']),
        points: route.points,
        segments,
        routeFile: await hashFile(route.file),
        exportedAt: adapters.clock.getNowMs(),
        formatter,
      }),
    });
    return [
      summaryFile,
      ...segments.flatMap(({ file }) => file ?? []),
      route.file,
    ];
  }

  return {
    ...fileSharing,
    shareSegment: ({ trip }, target) =>
      shareFiles('Dashcam clip', async directory => {
        const file = await findOrDownloadFile(trip, target, directory.path);
        if (file === null) {
          throw new Error(`Segment ${target.segment.id} has no file`);
        }
        return [file];
      }),
    shareRoute: (detail, formatter) =>
      shareFiles('Trip route', async directory => {
        const { file } = await writeRouteFile(directory, detail, formatter);
        return [file];
      }),
    shareEvidence: (detail, options) =>
      shareFiles('Dashcam evidence', directory =>
        prepareEvidence(directory, detail, options),
      ),
  };
}
