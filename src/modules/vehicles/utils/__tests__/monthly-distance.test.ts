import { selectMonthPage } from '../monthly-distance.util';

describe('selectMonthPage', () => {
  it('fills months without trips with zero', () => {
    const page = selectMonthPage(
      [{ month: '2027-02', distanceM: 500 }],
      '2027-03-31',
      0,
    );

    expect(page.map(({ distanceM }) => distanceM)).toEqual([
      0, 0, 0, 0, 500, 0,
    ]);
  });

  it('steps back six months per page', () => {
    const page = selectMonthPage([], '2027-08-31', 1);

    expect(page.map(({ month }) => month)).toEqual([
      '2026-09',
      '2026-10',
      '2026-11',
      '2026-12',
      '2027-01',
      '2027-02',
    ]);
  });
});
