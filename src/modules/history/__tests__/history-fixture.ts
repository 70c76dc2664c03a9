import { insertTrip } from '../../../../test/factories/trip.factory';
import { insertVehicle } from '../../../../test/factories/vehicle.factory';
import { createTestAccount } from '../../../../test/support/test-account';
import { savedLocations } from '../../../core/database/schema';
import { createId } from '../../../shared/utils/id.util';
import { createFileSharing } from '../../trips/services/file-sharing.service';
import { createHistoryServices } from '../history.services';

/** Stores one trip for each of `tripOverrides`, and a saved location for each label. */
export async function createHistoryFixture(tripOverrides) {
  const account = await createTestAccount();
  const { database, adapters, accountDirectory } = account;
  const vehicle = await insertVehicle(database, {
    name: 'Van 1',
    plate: 'LM70 VAN',
  });
  for (const overrides of tripOverrides) {
    const { startLabel, endLabel } = await insertTrip(database, {
      vehicleId: vehicle.id,
      ...overrides,
    });
    for (const name of [startLabel, endLabel].filter(Boolean)) {
      await database
        .insert(savedLocations)
        .values({ id: createId(), name, lat: 0, lng: 0 });
    }
  }
  const history = createHistoryServices({
    ...account,
    trips: { exports: createFileSharing(adapters, accountDirectory) },
  });
  const findTripIds = async filter =>
    (await history.readTripPage(filter, null)).trips.map(({ id }) => id).sort();

  return { ...account, vehicle, history, findTripIds };
}
