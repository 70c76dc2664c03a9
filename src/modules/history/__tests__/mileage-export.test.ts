import Papa from 'papaparse';

import { odometerEntries } from '../../../core/database/schema';
import { createUnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { createHistoryFixture } from './history-fixture';

async function exportCsv({ history, adapters }, units = 'metric') {
  await history.exportTrips({}, createUnitFormatter(units, 'en'));
  return adapters.shareSheet.shares[0].files[0].text;
}

const parseRows = csv => Papa.parse(csv, { header: true }).data;

it('writes odometer readings that differ by the distance', async () => {
  const fixture = await createHistoryFixture([
    { id: 'trip', distanceM: 12_400 },
  ]);
  await fixture.database.insert(odometerEntries).values({
    id: 'trip',
    tripId: 'trip',
    vehicleId: fixture.vehicle.id,
    source: 'trip',
    readingKm: 50_012.4,
    recordedAt: 0,
  });

  expect(parseRows(await exportCsv(fixture))).toMatchObject([
    {
      Vehicle: 'Van 1',
      'Distance (km)': '12.40',
      'Odometer at start (km)': '50000.00',
      'Odometer at end (km)': '50012.40',
    },
  ]);
});

it('converts distances to miles', async () => {
  const fixture = await createHistoryFixture([{ distanceM: 16_093.44 }]);

  expect(
    parseRows(await exportCsv(fixture, 'imperial'))[0]['Distance (mi)'],
  ).toBe('10.00');
});

it.each(['=1+1', '+44 20', '-2+3', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  async note => {
    const fixture = await createHistoryFixture([{ note }]);

    expect(parseRows(await exportCsv(fixture))[0].Note).toBe(`'${note}`);
  },
);

it('keeps commas, quotes and line breaks inside one cell', async () => {
  const note = 'Café "Nord", rear door\nRing twice';

  const csv = await exportCsv(await createHistoryFixture([{ note }]));

  expect(parseRows(csv)).toMatchObject([{ Note: note }]);
});

it('uses semicolons and decimal commas where the device does', async () => {
  const fixture = await createHistoryFixture([{ distanceM: 12_400 }]);
  fixture.adapters.device.locale = {
    languageTag: 'de-DE',
    countryCode: 'DE',
    decimalSeparator: ',',
  };

  expect(await exportCsv(fixture)).toContain(';12,40;');
});

it('shares nothing when no trip matches', async () => {
  const { history, adapters } = await createHistoryFixture([]);

  await history.exportTrips({}, createUnitFormatter('metric', 'en'));

  expect(adapters.shareSheet.shares).toEqual([]);
});
