import { calculatePointsLost, calculateScore } from '..';

function buildEvents(type, count) {
  return Array.from({ length: count }, () => ({ type }));
}

describe('calculateScore', () => {
  it.each([
    ['harsh_brake', 95],
    ['harsh_accel', 96],
    ['speeding', 97],
    ['phone_motion', 98],
  ])('scores one %s on a short trip as %d', (type, expected) => {
    expect(
      calculateScore({ events: [{ type }], distanceM: 2_000, durationS: 120 }),
    ).toBe(expected);
  });

  it('counts penalties per 10 km on a longer trip', () => {
    const events = [{ type: 'harsh_brake' }, { type: 'harsh_accel' }];

    expect(
      calculateScore({ events, distanceM: 12_400, durationS: 1_080 }),
    ).toBe(93);
  });

  it('stops at 0', () => {
    expect(
      calculateScore({
        events: buildEvents('harsh_brake', 21),
        distanceM: 5_000,
        durationS: 600,
      }),
    ).toBe(0);
  });

  it.each([
    [199, 60, null],
    [200, 59, null],
    [200, 60, 100],
  ])('scores %d m in %d s as %s', (distanceM, durationS, expected) => {
    expect(calculateScore({ events: [], distanceM, durationS })).toBe(expected);
  });
});

describe('calculatePointsLost', () => {
  it.each([
    [2_000, 5],
    [10_000, 5],
    [25_000, 2],
  ])('charges a harsh_brake on %d m with %d points', (distanceM, expected) => {
    expect(calculatePointsLost('harsh_brake', distanceM)).toBe(expected);
  });
});
