import { createUnitFormatter } from '../../../../shared/utils/unit-formatter.util';
import type {
  BackupActivity,
  StoredSegment,
} from '../../interfaces/storage.interface';
import { describeBackup, describeDeletion } from '../storage-text.util';
import { summarizeVideo } from '../trip-video.util';

const LOCAL: StoredSegment = {
  id: 'id',
  sizeBytes: 30e6,
  localUri: 'a.mp4',
  state: 'local',
  isProtected: false,
};
const UPLOADED: StoredSegment = { ...LOCAL, state: 'uploaded' };
const CLOUD_ONLY: StoredSegment = { ...UPLOADED, localUri: null };

describe('describeBackup', () => {
  it.each<[string | null, StoredSegment[], BackupActivity]>([
    [null, [LOCAL], 'off'],
    ['waiting to back up', [LOCAL], 'waiting'],
    ['backing up 2 of 3', [CLOUD_ONLY, UPLOADED, LOCAL], 'running'],
    ['1 of 2 backed up', [UPLOADED, LOCAL], 'off'],
    ['backed up', [CLOUD_ONLY, UPLOADED], 'running'],
  ])('returns %p', (expectedText, segments, backupActivity) => {
    expect(describeBackup(summarizeVideo(segments), backupActivity)).toBe(
      expectedText,
    );
  });
});

describe('describeDeletion', () => {
  it.each<[string, StoredSegment[], boolean]>([
    [
      'This deletes 2 clips (60 MB) from this phone for good.',
      [LOCAL, LOCAL],
      true,
    ],
    [
      'This deletes 1 clip (30 MB) from this phone. You can still play the cloud copy.',
      [CLOUD_ONLY, UPLOADED],
      true,
    ],
    [
      'This deletes 2 clips (60 MB) from this phone. 1 clip not backed up yet will be gone for good.',
      [UPLOADED, LOCAL],
      true,
    ],
    [
      'This deletes 1 clip (30 MB) from this phone and 2 clips from the cloud, for good.',
      [CLOUD_ONLY, UPLOADED],
      false,
    ],
  ])('returns %p', (expectedText, segments, keepsCloudCopy) => {
    const formatter = createUnitFormatter('metric', 'en-GB');

    expect(
      describeDeletion(
        segments,
        { keepsProtected: true, keepsCloudCopy },
        formatter,
      ),
    ).toBe(expectedText);
  });
});
