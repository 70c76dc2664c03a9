import { createUnitFormatter } from '../../../../shared/utils/unit-formatter.util';
import { describeRemainingTime, describeUsage } from '../storage-text.util';
import { selectStorageWarning, type StorageState } from '../storage-usage.util';

type StateValues = Partial<StorageState> & { freeBytes?: number };

function buildState({
  freeBytes = 64e9,
  ...values
}: StateValues): StorageState {
  return {
    usedBytes: values.protectedBytes ?? 0,
    protectedBytes: 0,
    storageLimitMb: 4_000,
    autoDelete: true,
    quality: '720p',
    diskSpace: { freeBytes, totalBytes: 128e9 },
    ...values,
  };
}

describe('selectStorageWarning', () => {
  it.each<[StateValues, string | null]>([
    [{}, null],
    [{ diskSpace: null }, null],
    [{ freeBytes: 299e6 }, 'disk_full'],
    [{ freeBytes: 1_199e6 }, 'disk_nearly_full'],
    [{ freeBytes: 1_200e6 }, null],
    [{ freeBytes: 500e6, usedBytes: 3_990e6 }, null],
    [
      { freeBytes: 500e6, usedBytes: 3_990e6, autoDelete: false },
      'disk_nearly_full',
    ],
    [{ protectedBytes: 3_100e6 }, null],
    [{ protectedBytes: 3_101e6 }, 'protected_near_limit'],
    [{ protectedBytes: 2_201e6, quality: '1080p' }, 'protected_near_limit'],
    [{ storageLimitMb: 500 }, null],
    [{ protectedBytes: 4_001e6 }, 'protected_over_limit'],
    [{ usedBytes: 4_001e6 }, null],
    [{ usedBytes: 4_001e6, autoDelete: false }, 'over_limit'],
  ])('for %j is %s', (values, expectedWarning) => {
    expect(selectStorageWarning(buildState(values))).toBe(expectedWarning);
  });
});

describe('describeRemainingTime', () => {
  it.each<[StateValues, string]>([
    [{}, '2 h 13 min left'],
    [{ quality: '1080p' }, '1 h 6 min left'],
    [{ usedBytes: 2_600e6 }, '46 min left'],
    [{ freeBytes: 600e6 }, '10 min left'],
    [{ diskSpace: null }, '2 h 13 min left'],
    [{ usedBytes: 3_990e6 }, 'replacing oldest'],
    [{ usedBytes: 4_200e6, autoDelete: false }, 'full'],
    [{ freeBytes: 200e6 }, 'phone full'],
  ])('for %j is "%s"', (values, expectedText) => {
    expect(describeRemainingTime(buildState(values))).toBe(expectedText);
  });
});

describe('describeUsage', () => {
  it.each([
    [2_600e6, '2.6 of 4 GB'],
    [405e6, '405 MB of 4 GB'],
  ])('for %d bytes is "%s"', (usedBytes, expectedText) => {
    const formatter = createUnitFormatter('metric', 'en-GB');

    expect(describeUsage(buildState({ usedBytes }), formatter)).toBe(
      expectedText,
    );
  });
});
