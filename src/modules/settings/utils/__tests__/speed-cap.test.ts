import { createUnitFormatter } from '../../../../shared/utils/unit-formatter.util';
import { describeSpeedingRule, listSpeedCapsKmh } from '../speed-cap.util';

const metric = createUnitFormatter('metric', 'en-GB');
const imperial = createUnitFormatter('imperial', 'en-GB');

describe('listSpeedCapsKmh', () => {
  it.each([metric, imperial])(
    'stays within 30 to 130 km/h in $units units',
    formatter => {
      const capsKmh = listSpeedCapsKmh(null, formatter);

      expect(Math.min(...capsKmh)).toBeGreaterThanOrEqual(30);
      expect(Math.max(...capsKmh)).toBeLessThanOrEqual(130);
    },
  );

  it('lists a cap chosen in km/h among the round mph values', () => {
    const labels = listSpeedCapsKmh(100, imperial).map(imperial.formatSpeed);

    expect(labels.join(', ')).toContain('60 mph, 62 mph, 65 mph');
  });

  it('replaces the round value that the current cap displays as', () => {
    const capsKmh = listSpeedCapsKmh(80, imperial);

    expect(
      capsKmh.filter(capKmh => imperial.formatSpeed(capKmh) === '50 mph'),
    ).toEqual([80]);
  });
});

describe('describeSpeedingRule', () => {
  it('adds the margin of the sensitivity to the cap', () => {
    expect(
      describeSpeedingRule({ speedCapKmh: 100, sensitivity: 'high' }, metric),
    ).toBe(
      'With a cap of 100 km/h, speeding is 5 seconds or more above 108 km/h.',
    );
  });
});
