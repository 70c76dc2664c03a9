import type { AccountDependencies } from '../../../core/account-dependencies';
import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { RemoteTripSource } from '../../trips/interfaces/remote-trip-source.interface';
import { decodeTrackPoints } from '../utils/track-points.util';
import { DOWNLOAD_TIMEOUT_MS } from './sync-api.repository';

export function createRemoteTripSource({
  api,
}: Pick<AccountDependencies, 'api'>): RemoteTripSource {
  return {
    async fetchTrackPoints(tripId) {
      const response = await api.http.get<ApiSchemas['TrackPoints']>(
        `/trips/${tripId}/points`,
        { timeout: DOWNLOAD_TIMEOUT_MS },
      );
      return decodeTrackPoints(response.data);
    },
    getSegmentRequest: segmentId =>
      api.getAuthorizedRequest(`/segments/${segmentId}`),
  };
}
