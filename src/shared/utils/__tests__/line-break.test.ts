import { attachUnits } from '../line-break.util';

it('joins each number to its unit with a no-break space', () => {
  expect(attachUnits('80 → 61 km/h in 1 s')).toBe(
    '80 → 61\u00A0km/h in 1\u00A0s',
  );
});

it('leaves a word that only starts like a unit', () => {
  expect(attachUnits('7 hard brakes')).toBe('7 hard brakes');
});
