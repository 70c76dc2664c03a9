import { describeViewers } from '../broadcast-description.util';

it.each([
  [[], 'Nobody is watching'],
  [['Office'], 'Office is watching'],
  [['Office', 'Depot'], 'Office and Depot are watching'],
  [['Office', 'Depot', 'Home'], 'Office and 2 others are watching'],
])('describes the viewers %j', (viewerNames, expectedText) => {
  expect(describeViewers({ viewerNames, hasAcceptedViewers: true })).toBe(
    expectedText,
  );
});

it('tells a driver without viewers to invite one', () => {
  expect(
    describeViewers({ viewerNames: [], hasAcceptedViewers: false }),
  ).toContain('Invite');
});
