import { createUnitFormatter } from '../../../../shared/utils/unit-formatter.util';
import { createVehicleSchema } from '../vehicle.schema';

const CURRENT_YEAR = 2026;
const MINIMAL_VALUES = {
  name: 'Van 2',
  make: '',
  model: '',
  year: '2019',
  plate: '',
  fuelType: 'diesel',
  reading: '',
};

function parseForm(values, locale = 'en-GB') {
  return createVehicleSchema(
    CURRENT_YEAR,
    createUnitFormatter('metric', locale),
  ).safeParse({ ...MINIMAL_VALUES, ...values });
}

describe('vehicle schema', () => {
  it('parses a blank plate and reading as null', () => {
    expect(parseForm({ plate: ' ', reading: ' ' }).data).toMatchObject({
      details: { plate: null },
      readingKm: null,
    });
  });

  it('trims text and capitalises the plate', () => {
    expect(
      parseForm({ name: ' Van 2 ', plate: 'kt19 xrd ' }).data.details,
    ).toMatchObject({ name: 'Van 2', plate: 'KT19 XRD' });
  });

  it.each([
    { name: 'n'.repeat(40) },
    { year: '1950' },
    { year: '2027' },
    { reading: '0' },
  ])('accepts the boundary value %j', values => {
    expect(parseForm(values).success).toBe(true);
  });

  it.each([
    ['name', '  ', 'Give this vehicle a name.'],
    ['name', 'n'.repeat(41), 'Use 40 characters or fewer.'],
    ['plate', 'p'.repeat(16), 'Use 15 characters or fewer.'],
    ['year', '', 'Enter a year from 1950 to 2027.'],
    ['year', '1949', 'Enter a year from 1950 to 2027.'],
    ['year', '2028', 'Enter a year from 1950 to 2027.'],
    ['year', '2e3', 'Enter a year from 1950 to 2027.'],
    ['reading', '-5', 'Enter a number, like 50,012.4.'],
    ['reading', '5000001', "That's too high. The most is 5,000,000 km."],
  ])('rejects the %s %j', (field, text, message) => {
    expect(parseForm({ [field]: text }).error.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  it.each(['en-US', 'de-DE'])(
    'never parses the reading "15,65" as 1565 in %s',
    locale => {
      expect(parseForm({ reading: '15,65' }, locale).data.readingKm).toBe(
        15.65,
      );
    },
  );
});
