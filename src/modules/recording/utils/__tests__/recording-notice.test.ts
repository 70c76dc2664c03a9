import type { StorageWarning } from '../../../storage/interfaces/storage.interface';
import type { TripStatus } from '../../interfaces/recording.interface';
import { selectRecordingNotice } from '../recording-notice.util';

const HEALTHY_STATUS: TripStatus = {
  video: 'writing',
  audio: 'off',
  gps: 'tracking',
  isWriteFailing: false,
};

describe('selectRecordingNotice', () => {
  it.each<[Partial<TripStatus>, StorageWarning | null, string | null]>([
    [{}, null, null],
    [{ video: 'starting', gps: 'searching' }, null, null],
    [{}, 'protected_over_limit', 'protected_over_limit'],
    [{}, 'over_limit', 'over_limit'],
    [{ gps: 'lost' }, 'over_limit', 'gps_lost'],
    [{ gps: 'lost', video: 'camera_denied' }, null, 'camera_denied'],
    [{ video: 'camera_denied', isWriteFailing: true }, null, 'write_failing'],
    [{ video: 'low_disk' }, 'disk_full', 'low_disk'],
    [{ video: 'restarting', gps: 'denied' }, null, 'location_denied'],
    [{ video: 'stopped', gps: 'lost' }, 'over_limit', null],
  ])(
    'for %j and the storage warning %s is %s',
    (status, storageWarning, expectedNotice) => {
      expect(
        selectRecordingNotice({ ...HEALTHY_STATUS, ...status }, storageWarning),
      ).toBe(expectedNotice);
    },
  );
});
