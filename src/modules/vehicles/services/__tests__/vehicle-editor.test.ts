import { insertTrip } from '../../../../../test/factories/trip.factory';
import { buildVehicle } from '../../../../../test/factories/vehicle.factory';
import { createTestAccount } from '../../../../../test/support/test-account';
import { createVehicleServices } from '../../vehicles.services';

let database;
let vehicleEditor;
let vehicleRepository;
let vehicleId;

beforeEach(async () => {
  const account = await createTestAccount();
  database = account.database;
  ({ vehicleEditor, vehicleRepository } = createVehicleServices(account));
  vehicleId = await vehicleEditor.addVehicle(buildVehicle(), 50_000);
});

describe('vehicle editor', () => {
  it.each([0, 88_340, null])(
    'adds a vehicle with the reading %s',
    async readingKm => {
      const id = await vehicleEditor.addVehicle(buildVehicle(), readingKm);

      expect(await vehicleRepository.listVehicles()).toContainEqual(
        expect.objectContaining({ id, readingKm }),
      );
    },
  );

  it('accepts an update without changes', async () => {
    await expect(
      vehicleEditor.updateVehicle(vehicleId, {}),
    ).resolves.toBeUndefined();
  });

  it('deletes a vehicle without trips', async () => {
    await vehicleEditor.removeVehicle(vehicleId);

    expect(await vehicleRepository.listVehicles()).toEqual([]);
  });

  it('archives a vehicle with trips and keeps its reading', async () => {
    await insertTrip(database, { vehicleId });

    await vehicleEditor.removeVehicle(vehicleId);

    expect(await vehicleRepository.listVehicles()).toMatchObject([
      { archived: true, readingKm: 50_000 },
    ]);
  });

  it.each(['recording', 'finalising'])(
    'keeps a vehicle whose trip is %s',
    async state => {
      await insertTrip(database, { vehicleId, state });

      const removal = await vehicleEditor.removeVehicle(vehicleId);

      expect(removal).toBe('blocked');
      expect(await vehicleRepository.listVehicles()).toMatchObject([
        { archived: false },
      ]);
    },
  );

  it('restores an archived vehicle', async () => {
    await insertTrip(database, { vehicleId });
    await vehicleEditor.removeVehicle(vehicleId);

    await vehicleEditor.restoreVehicle(vehicleId);

    expect(await vehicleRepository.listVehicles()).toMatchObject([
      { archived: false },
    ]);
  });
});
