import { and, count, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../../core/database/database';
import { trips } from '../../../core/database/schema';
import type {
  MonthlyDistance,
  VehicleStats,
} from '../interfaces/vehicle.interface';

export interface VehicleStatsRepository {
  /** Counts every finished trip, as the odometer does, including those too short to score. */
  getStats(vehicleId: string): Promise<VehicleStats>;
  /** Oldest first. Months without trips are absent. */
  listMonthlyDistances(vehicleId: string): Promise<MonthlyDistance[]>;
  countUnfinishedTrips(vehicleId: string): Promise<number>;
}

function matchFinishedTrips(vehicleId: string): SQL | undefined {
  return and(eq(trips.vehicleId, vehicleId), isNotNull(trips.endedAt));
}

export function createVehicleStatsRepository(
  database: Database,
): VehicleStatsRepository {
  return {
    async getStats(vehicleId) {
      const scoredDistanceM = sql`sum(${trips.distanceM}) filter (where ${trips.score} is not null)`;
      const [stats] = await database
        .select({
          tripCount: count(),
          distanceM: sql<number>`total(${trips.distanceM})`,
          averageScore: sql<
            number | null
          >`round(sum(${trips.score} * ${trips.distanceM}) / ${scoredDistanceM})`,
        })
        .from(trips)
        .where(matchFinishedTrips(vehicleId));
      return stats;
    },

    async listMonthlyDistances(vehicleId) {
      const month = sql<string>`strftime('%Y-%m', ${trips.startDate})`;
      return database
        .select({ month, distanceM: sql<number>`total(${trips.distanceM})` })
        .from(trips)
        .where(matchFinishedTrips(vehicleId))
        .groupBy(month)
        .orderBy(month);
    },

    countUnfinishedTrips: async vehicleId =>
      database.$count(
        trips,
        and(eq(trips.vehicleId, vehicleId), isNull(trips.endedAt)),
      ),
  };
}
