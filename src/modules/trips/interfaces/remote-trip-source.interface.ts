import type { HttpRequestTarget } from '../../../core/interfaces/file-transfer.interface';
import type { Fix } from '../../../core/interfaces/location.interface';

/** The parts of a synced trip that stay on the server until they are needed. */
export interface RemoteTripSource {
  fetchTrackPoints(tripId: string): Promise<Fix[]>;
  /** Returns the address of a backed-up segment with a fresh token, for playback or download. */
  getSegmentRequest(segmentId: string): Promise<HttpRequestTarget>;
}
