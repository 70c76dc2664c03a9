import { createUnitFormatter } from '../../../../../shared/utils/unit-formatter.util';
import { formatOffsetS } from '../export-format.util';

const FORMATTER = createUnitFormatter('metric', 'en-GB');

it.each([
  [-0.44, '−0.4 s'],
  [1.26, '+1.3 s'],
  [-0.02, '0.0 s'],
  [0.02, '0.0 s'],
])('formats an offset of %p s as %p', (offsetS, expected) => {
  expect(formatOffsetS(offsetS, FORMATTER, 1)).toBe(expected);
});
