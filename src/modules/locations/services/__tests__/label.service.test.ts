import { insertTrip } from '../../../../../test/factories/trip.factory';
import { createTestAccount } from '../../../../../test/support/test-account';
import { savedLocations, trips } from '../../../../core/database/schema';
import { METRES_PER_LATITUDE_DEGREE } from '../../../../shared/utils/geo.util';
import { createLocationServices } from '../../locations.services';

const HOME = { id: 'home', name: 'Home', lat: 51.5, lng: -0.1 };

const getLatitudeNorthOfHome = distanceM =>
  HOME.lat + distanceM / METRES_PER_LATITUDE_DEGREE;

/** Creates one trip that starts `startM` and ends `endM` north of HOME. */
async function createServicesWithTrip(startM, endM) {
  const { database } = await createTestAccount();
  await insertTrip(database, {
    startLat: getLatitudeNorthOfHome(startM),
    startLng: HOME.lng,
    endLat: getLatitudeNorthOfHome(endM),
    endLng: HOME.lng,
  });
  const readLabels = async () => {
    const [trip] = await database.select().from(trips);
    return [trip.startLabel, trip.endLabel];
  };
  return { ...createLocationServices({ database }), database, readLabels };
}

it('names a past trip end at 149 m and not one at 151 m', async () => {
  const { labels, readLabels } = await createServicesWithTrip(151, 149);

  await labels.saveLocation(HOME);

  expect(await readLabels()).toEqual([null, 'Home']);
});

it('finds the label for a future trip', async () => {
  const { labels } = await createServicesWithTrip(0, 5000);
  await labels.saveLocation(HOME);

  expect(
    await labels.findLabel({ lat: getLatitudeNorthOfHome(100), lng: HOME.lng }),
  ).toBe('Home');
});

it('renames every trip end with its location', async () => {
  const { labels, readLabels } = await createServicesWithTrip(0, 50);
  await labels.saveLocation(HOME);

  await labels.saveLocation({ ...HOME, name: 'Depot' });

  expect(await readLabels()).toEqual(['Depot', 'Depot']);
});

it('prefers the nearest of two overlapping locations', async () => {
  const { labels, readLabels } = await createServicesWithTrip(90, 110);
  await labels.saveLocation(HOME);

  await labels.saveLocation({
    ...HOME,
    id: 'shop',
    name: 'Shop',
    lat: getLatitudeNorthOfHome(200),
  });

  expect(await readLabels()).toEqual(['Home', 'Shop']);
});

it('clears the labels of a removed location', async () => {
  const { labels, readLabels } = await createServicesWithTrip(0, 50);
  await labels.saveLocation(HOME);

  await labels.removeLocation(HOME);

  expect(await readLabels()).toEqual([null, null]);
});

it('relabels all trips after a location arrives from another phone', async () => {
  const { labels, database, readLabels } = await createServicesWithTrip(
    0,
    5000,
  );
  await database.insert(savedLocations).values(HOME);

  await labels.relabelTrips();

  expect(await readLabels()).toEqual(['Home', null]);
});

it('counts a round trip once', async () => {
  const { labels, countTripsByLabel } = await createServicesWithTrip(0, 50);
  await labels.saveLocation(HOME);

  expect(await countTripsByLabel()).toEqual(new Map([['Home', 1]]));
});
