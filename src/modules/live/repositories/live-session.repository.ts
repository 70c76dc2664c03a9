import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { BroadcastTrip } from '../interfaces/broadcast.interface';

export interface LiveSessionRepository {
  createSession(trip: BroadcastTrip): Promise<ApiSchemas['StartedLiveSession']>;
  createJoinToken(sessionId: string): Promise<string>;
  endSession(sessionId: string): Promise<void>;
}

export function createLiveSessionRepository(
  http: AxiosInstance,
): LiveSessionRepository {
  return {
    async createSession({ tripId, vehicleId, vehicleName }) {
      const { data } = await http.post<ApiSchemas['StartedLiveSession']>(
        '/live-sessions',
        { tripId, vehicleId, vehicleName },
      );
      return data;
    },
    async createJoinToken(sessionId) {
      const { data } = await http.post<ApiSchemas['JoinToken']>(
        `/live-sessions/${sessionId}/join-tokens`,
      );
      return data.joinToken;
    },
    async endSession(sessionId) {
      await http.delete(`/live-sessions/${sessionId}`);
    },
  };
}
