import fc from 'fast-check';

import { parseLocalizedNumber } from '../number-parser.util';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'];

describe.each(LOCALES)('parseLocalizedNumber in %s', locale => {
  it.each([
    '50012.4',
    '50,012.4',
    '50 012,4',
    '50.012,4',
    '50\u202f012,4',
    " 50'012.4 ",
  ])('parses %j as 50012.4', text => {
    expect(parseLocalizedNumber(text, locale)).toBe(50_012.4);
  });

  it('parses "15,65" as 15.65', () => {
    expect(parseLocalizedNumber('15,65', locale)).toBe(15.65);
  });

  it('parses a repeated separator as a group separator', () => {
    expect(parseLocalizedNumber('1.234.567', locale)).toBe(1_234_567);
  });

  it('parses a separator after a leading zero as the decimal separator', () => {
    expect(parseLocalizedNumber('0,125', locale)).toBe(0.125);
  });

  it('parses every number that the locale formats', () => {
    const numberFormat = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(fc.nat(99_999_999), tenths => {
        const value = tenths / 10;
        expect(parseLocalizedNumber(numberFormat.format(value), locale)).toBe(
          value,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('parseLocalizedNumber', () => {
  it.each([
    ['50,012', 'en-US', 50_012],
    ['50,012', 'de-DE', 50.012],
    ['50.012', 'en-US', 50.012],
    ['50.012', 'de-DE', 50_012],
  ])('resolves %j by the locale %s', (text, locale, expected) => {
    expect(parseLocalizedNumber(text, locale)).toBe(expected);
  });

  it.each([
    '',
    '.',
    'abc',
    '-5',
    '1e5',
    '1,2,3',
    '15 65',
    '1,234,56',
    '12,34.5',
  ])('rejects %j', text => {
    expect(parseLocalizedNumber(text, 'en-US')).toBeNull();
  });
});
