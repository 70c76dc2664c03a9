import { createFixClockAligner } from '../fix-clock-aligner';

function alignTimestamps({ fixTimesS, arrivalTimesS }) {
  const alignFix = createFixClockAligner();
  return fixTimesS.map((timestampS, index) => {
    const fix = alignFix(
      { timestampMs: timestampS * 1000 },
      arrivalTimesS[index] * 1000,
    );
    return fix && fix.timestampMs / 1000;
  });
}

it('keeps timestamps when the clocks agree', () => {
  expect(
    alignTimestamps({
      fixTimesS: [1, 2, 3, 4],
      arrivalTimesS: [1.4, 2.3, 3.5, 4.4],
    }),
  ).toEqual([1, 2, 3, 4]);
});

it('shifts fixes forward when the phone clock is 5 minutes ahead', () => {
  expect(
    alignTimestamps({
      fixTimesS: [1, 2, 3, 4],
      arrivalTimesS: [301, 302, 303, 304.4],
    }),
  ).toEqual([1, 2, 303, 304]);
});

it('returns no fix dated in the future when the phone clock is 5 minutes behind', () => {
  expect(
    alignTimestamps({
      fixTimesS: [301, 302, 303, 304],
      arrivalTimesS: [1, 2, 3, 4],
    }),
  ).toEqual([null, null, 3, 4]);
});

it('does not take the age of a cached fix as a clock offset', () => {
  expect(
    alignTimestamps({
      fixTimesS: [1, 601, 602, 603],
      arrivalTimesS: [600, 601, 602, 603],
    }),
  ).toEqual([1, 601, 602, 603]);
});

it('does not take repeats of a cached fix as a clock offset', () => {
  expect(
    alignTimestamps({
      fixTimesS: [1, 1, 1, 601],
      arrivalTimesS: [600, 600, 600, 601],
    }),
  ).toEqual([1, 1, 1, 601]);
});

it('does not take the delay of a batch as a clock offset', () => {
  expect(
    alignTimestamps({
      fixTimesS: [1, 2, 3, 4],
      arrivalTimesS: [30, 30, 30, 30],
    }),
  ).toEqual([1, 2, 3, 4]);
});

it('keeps timestamps increasing when the phone clock is set back during a trip', () => {
  expect(
    alignTimestamps({
      fixTimesS: [301, 302, 303, 304],
      arrivalTimesS: [301, 302, 303, 4],
    }),
  ).toEqual([301, 302, 303, 304]);
});
