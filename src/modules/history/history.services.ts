import { sumBy } from 'es-toolkit/math';

import type { AccountDependencies } from '../../core/account-dependencies';
import type { UnitFormatter } from '../../shared/utils/unit-formatter.util';
import type { TripServices } from '../trips/trips.services';
import type {
  MatchTotals,
  PageCursor,
  TripFilter,
  TripPage,
  VehicleTotals,
} from './interfaces/history.interface';
import { createHistoryRepository } from './repositories/history.repository';
import { createTripSearch } from './services/trip-search.service';
import { buildMileageCsv } from './utils/mileage-csv.util';

interface HistoryDependencies extends Pick<
  AccountDependencies,
  'adapters' | 'database' | 'tableChanges'
> {
  trips: Pick<TripServices, 'exports'>;
}

export interface HistoryServices {
  readTripPage(
    filter: TripFilter,
    cursor: PageCursor | null,
  ): Promise<TripPage>;
  countTrips(filter: TripFilter): Promise<number>;
  calculateTotals(filter: TripFilter): Promise<MatchTotals>;
  listVehicleTotals(filter: TripFilter): Promise<VehicleTotals[]>;
  /** Shares the matching trips as CSV. Resolves to false when there are none. */
  exportTrips(filter: TripFilter, formatter: UnitFormatter): Promise<boolean>;
}

export function createHistoryServices({
  adapters,
  database,
  tableChanges,
  trips,
}: HistoryDependencies): HistoryServices {
  const repository = createHistoryRepository(database);
  const { resolveFilter } = createTripSearch(repository, tableChanges);

  return {
    readTripPage: async (filter, cursor) =>
      repository.readTripPage(await resolveFilter(filter), cursor),
    countTrips: async filter =>
      repository.countTrips(await resolveFilter(filter)),
    async calculateTotals(filter) {
      const criteria = await resolveFilter(filter);
      return {
        tripCount: await repository.countTrips(criteria),
        distanceM:
          filter.fromDate || filter.toDate
            ? sumBy(
                await repository.listVehicleTotals(criteria),
                totals => totals.distanceM,
              )
            : null,
      };
    },
    listVehicleTotals: async filter =>
      repository.listVehicleTotals(await resolveFilter(filter)),
    async exportTrips(filter, formatter) {
      const records = await repository.listMileageRecords(
        await resolveFilter(filter),
      );
      if (records.length === 0) {
        return false;
      }
      const firstDate = records[0].trip.startDate;
      const lastDate = records[records.length - 1].trip.startDate;
      await trips.exports.shareTextFile({
        fileName: `clearmile-trips-${firstDate}-to-${lastDate}.csv`,
        mediaType: 'text/csv',
        content: buildMileageCsv(
          records,
          formatter,
          adapters.device.getLocale().decimalSeparator,
        ),
      });
      return true;
    },
  };
}
