import type { Trip } from '../../../core/database/schema';
import type { Preferences } from '../../preferences/interfaces/preferences.interface';
import type { SegmentMaintenance } from '../services/segment-maintenance.service';
import type { WriteQueue } from '../services/write-queue.service';
import type { RecordingDependencies } from './recording-dependencies.interface';

/** The values that are fixed when a trip starts. */
export type TripParameters = Pick<
  Trip,
  'id' | 'vehicleId' | 'startedAt' | 'sensitivity' | 'speedCapKmh'
> &
  Pick<Preferences, 'quality' | 'isAudioEnabled'>;

/** Shared by the services that live as long as one trip. */
export interface TripContext extends RecordingDependencies {
  trip: TripParameters;
  writeQueue: WriteQueue;
  maintenance: SegmentMaintenance;
}
