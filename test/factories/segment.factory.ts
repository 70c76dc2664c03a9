import type { Database } from '../../src/core/database/database';
import {
  type VideoSegment,
  videoSegments,
} from '../../src/core/database/schema';
import {
  getAccountDirectory,
  getTripDirectory,
} from '../../src/core/files/directories';
import { createId } from '../../src/shared/utils/id.util';
import type { FakeFileSystem } from '../fakes/file-system.fake';
import { TEST_ACCOUNT_ID, TEST_START_MS } from './defaults';

interface SegmentOwner {
  database: Database;
  accountDirectory: string;
  adapters: { fileSystem: FakeFileSystem };
}

/** A closed, local segment of 60 s and 30 MB. Its start follows `index`. */
export function buildSegment(
  overrides: Partial<VideoSegment> = {},
  accountDirectory = getAccountDirectory(TEST_ACCOUNT_ID),
): VideoSegment {
  const { id = createId(), tripId = createId(), index = 0 } = overrides;
  return {
    id,
    tripId,
    index,
    startedAt: TEST_START_MS + index * 60_000,
    durationMs: 60_000,
    sizeBytes: 30_000_000,
    sha256: null,
    mediaType: 'video/mp4',
    fileStatus: 'closed',
    localUri: `${getTripDirectory(accountDirectory, tripId)}/${id}.mp4`,
    remoteKey: null,
    state: 'local',
    protected: false,
    ...overrides,
  };
}

/** Inserts the row and, unless `localUri` is null, a zero-filled file of its size and hash. */
export async function insertSegment(
  { database, accountDirectory, adapters: { fileSystem } }: SegmentOwner,
  overrides: Partial<VideoSegment> & Pick<VideoSegment, 'tripId'>,
): Promise<VideoSegment> {
  const segment = buildSegment(overrides, accountDirectory);
  if (segment.localUri !== null) {
    await fileSystem.seedFile(segment.localUri, segment.sizeBytes);
    if (overrides.sha256 === undefined) {
      segment.sha256 = await fileSystem.calculateSha256(segment.localUri);
    }
  }
  await database.insert(videoSegments).values(segment);
  return segment;
}
