import { keyBy } from 'es-toolkit/array';

import { executeBatch } from '../../../core/database/database';
import type { Trip } from '../../../core/database/schema';
import { buildTripProtectionUpdate } from '../../trips/repositories/segment-protection.repository';
import { createTrackRepository } from '../../trips/repositories/track.repository';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import { listIncidents } from '../repositories/incident.repository';
import { findVideoEndMs } from '../repositories/segment.repository';
import { buildEventUpsert } from '../repositories/track.repository';
import { finaliseTrip } from './finalisation.service';
import { buildSegmentRecovery } from './segment-recovery.service';
import { createTrackAnalyzer, getEventKey } from './track-analyzer.service';

/** Rescores `trip` from its stored fixes, closes its segments and finalises it as interrupted. */
export async function recoverTrip(
  dependencies: RecordingDependencies,
  trip: Trip,
): Promise<void> {
  const { database } = dependencies;
  const analyzer = createTrackAnalyzer(trip);
  const fixes = await createTrackRepository(database).listFixes(trip.id);
  const eventVersions = [
    ...fixes.flatMap(fix => analyzer.addFix(fix).events),
    ...analyzer.finish().events,
  ];
  const events = Object.values(keyBy(eventVersions, getEventKey));
  const incidents = await listIncidents(database, trip.id);
  const analysis = analyzer.buildAnalysis();
  const lastActivityMs = Math.max(
    trip.startedAt,
    analysis.totals.lastPoint?.timestampMs ?? 0,
    ...incidents.map(incident => incident.timestampMs),
  );

  await executeBatch(database, [
    ...events.map(event => buildEventUpsert(database, trip.id, event)),
    ...(await buildSegmentRecovery(dependencies, trip.id, lastActivityMs)),
    buildTripProtectionUpdate(database, trip.id),
  ]);

  const videoEndMs = await findVideoEndMs(database, trip.id);
  await finaliseTrip(dependencies, {
    trip,
    state: 'interrupted',
    endedAt: Math.max(lastActivityMs, videoEndMs ?? 0),
    analysis,
  });
}
