import { buildEvent } from '../../../../test/factories/event.factory';
import { createUnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { describeEvent } from '../utils/describe-event.util';
import { createTripTip } from '../utils/trip-tip.util';

const METRIC = createUnitFormatter('metric', 'en-GB');
const TRIP = { score: 93, distanceM: 12_400 };

describe('describeEvent', () => {
  it.each([
    [{ type: 'harsh_brake', durationMs: 980 }, '80 → 61 km/h in 1 s'],
    [
      { type: 'speeding', peakSpeedKmh: 148, durationMs: 125_000 },
      'Up to 148 km/h for 2 min',
    ],
    [{ type: 'phone_motion', durationMs: 0 }, 'Moved at 80 km/h'],
  ])('describes %j', (overrides, expected) => {
    expect(describeEvent(buildEvent(overrides), METRIC)).toBe(expected);
  });

  it("uses the driver's units", () => {
    expect(
      describeEvent(buildEvent(), createUnitFormatter('imperial', 'en-US')),
    ).toBe('50 → 38 mph in 1 s');
  });
});

describe('createTripTip', () => {
  it('cites the measured speed', () => {
    expect(createTripTip(TRIP, [buildEvent()], METRIC).message).toMatch(
      /^You braked hard from 80 km\/h\./,
    );
  });

  it('advises on the type that cost the most points in total', () => {
    const events = [
      buildEvent(),
      ...Array(3).fill(buildEvent({ type: 'phone_motion' })),
    ];

    expect(createTripTip(TRIP, events, METRIC).message).toMatch(
      /^Your phone was handled 3 times/,
    );
  });

  it('praises a trip without events', () => {
    expect(createTripTip(TRIP, [], METRIC).message).toMatch(
      /^12\.4 km without hard braking/,
    );
  });

  it('gives no advice on a dismissed event', () => {
    expect(
      createTripTip(TRIP, [buildEvent({ dismissed: true })], METRIC).title,
    ).toBe('Nicely driven');
  });

  it('makes no claim about an unscored trip', () => {
    expect(
      createTripTip({ score: null, distanceM: 80 }, [], METRIC),
    ).toBeNull();
  });
});
