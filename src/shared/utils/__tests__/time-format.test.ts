import {
  formatClockTime,
  formatDuration,
  formatElapsedTime,
  getDurationParts,
} from '../time-format.util';

describe('formatDuration', () => {
  it.each([
    [45, '45 s'],
    [59.7, '1 min'],
    [3_590, '1 h'],
    [4_140, '1 h 9 min'],
  ])('formats %d s as %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
  });
});

describe('getDurationParts', () => {
  it.each([
    [1_080, '18', 'min'],
    [3_590, '1:00', 'h'],
    [15_120, '4:12', 'h'],
  ])('splits %d s into %s and %s', (durationS, value, unit) => {
    expect(getDurationParts(durationS)).toEqual({ value, unit });
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [7.9, '0:07'],
    [768, '12:48'],
    [3_723, '1:02:03'],
  ])('formats %d s as %s', (elapsedS, expected) => {
    expect(formatElapsedTime(elapsedS)).toBe(expected);
  });
});

describe('formatClockTime', () => {
  it.each([
    [0, '23:30'],
    [330, '05:00'],
    [-480, '15:30'],
  ])(
    'formats 23:30 UTC at an offset of %d min as %s',
    (utcOffsetMin, expected) => {
      expect(formatClockTime(Date.UTC(2027, 0, 8, 23, 30), utcOffsetMin)).toBe(
        expected,
      );
    },
  );

  it('uses the device time zone without an offset', () => {
    expect(formatClockTime(new Date(2027, 6, 8, 8, 2).getTime())).toBe('08:02');
  });
});
