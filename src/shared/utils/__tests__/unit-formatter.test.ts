import { createUnitFormatter } from '../unit-formatter.util';

const metric = createUnitFormatter('metric', 'en-GB');
const imperial = createUnitFormatter('imperial', 'en-US');

describe('createUnitFormatter', () => {
  it.each([
    [0, '0 km', '0 mi'],
    [80, '80 m', '262 ft'],
    [999.6, '1.0 km', '0.6 mi'],
    [12_400, '12.4 km', '7.7 mi'],
    [99_960, '100 km', '62.1 mi'],
    [1_904_000, '1,904 km', '1,183 mi'],
  ])(
    'formats a distance of %d m as %s and %s',
    (distanceM, expectedMetric, expectedImperial) => {
      expect(metric.formatDistance(distanceM)).toBe(expectedMetric);
      expect(imperial.formatDistance(distanceM)).toBe(expectedImperial);
    },
  );

  it('converts a speed to mph', () => {
    expect(imperial.formatSpeed(100)).toBe('62 mph');
  });

  it('formats an unknown speed as a dash', () => {
    expect(metric.getSpeedParts(null)).toEqual({ value: '–', unit: 'km/h' });
  });

  it.each([
    [50_012.4, '50,012.4 km'],
    [88_339.97, '88,340 km'],
  ])('formats a reading of %d km as %s', (readingKm, expected) => {
    expect(metric.formatOdometer(readingKm)).toBe(expected);
  });

  it('uses the separators of the locale', () => {
    expect(
      createUnitFormatter('metric', 'de-DE').formatOdometer(50_012.4),
    ).toBe('50.012,4 km');
  });

  it('converts a rate per 100 km to a rate per 100 mi', () => {
    expect(imperial.formatRate(10)).toBe('16.1 per 100 mi');
  });

  it.each([
    [0, '0 MB'],
    [400_000, '0.4 MB'],
    [405_200_000, '405 MB'],
    [999_700_000, '1 GB'],
    [2_640_000_000, '2.6 GB'],
    [31_400_000_000, '31 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(metric.formatBytes(sizeBytes)).toBe(expected);
  });
});
