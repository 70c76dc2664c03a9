import { memoize } from 'es-toolkit/function';

import type { videoSegments } from '../../src/core/database/schema';
import { getTripDirectory } from '../../src/core/files/directories';
import type {
  FakeFileSystem,
  SparseFile,
} from '../../test/fakes/file-system.fake';
import { hashFile } from '../stand-ins/file-system';
import type { ScenePose } from '../stand-ins/road-scene';
import { createSceneVideoWriter } from '../stand-ins/scene-encoder';

type SegmentRow = typeof videoSegments.$inferInsert;

type RenderSegment = (
  segment: SegmentRow,
) => Promise<{ file: SparseFile; sha256: string }>;

const STRAIGHT_ROAD_SPEED_MPS = 14;

export function createSegmentRenderer(
  getPose: (timestampMs: number) => ScenePose,
  framesPerSecond: number,
): RenderSegment {
  return async ({ startedAt, durationMs = 0, sizeBytes = 0 }) => {
    const writer = await createSceneVideoWriter(positionMs =>
      getPose(startedAt + positionMs),
    );
    await writer.writeFrames(durationMs, framesPerSecond);
    const file = await writer.finishVideo(durationMs, sizeBytes);
    return { file, sha256: await hashFile(file) };
  };
}

const renderStraightRoad = memoize(
  createSegmentRenderer(
    timestampMs => ({
      travelledM: ((timestampMs / 1000) % 3600) * STRAIGHT_ROAD_SPEED_MPS,
      headingRad: 0,
      turnRateRadPerS: 0,
    }),
    1,
  ),
  { getCacheKey: segment => `${segment.durationMs}/${segment.sizeBytes}` },
);

/** Writes a playable file for `segment`, and resolves to the columns that describe it. */
export async function writeSegmentFile(
  fileSystem: FakeFileSystem,
  accountDirectory: string,
  segment: SegmentRow,
  renderSegment: RenderSegment = renderStraightRoad,
): Promise<Pick<SegmentRow, 'localUri' | 'sha256' | 'sizeBytes'>> {
  const directory = getTripDirectory(accountDirectory, segment.tripId);
  const localUri = `${directory}/${segment.id}.mp4`;
  const { file, sha256 } = await renderSegment(segment);
  await fileSystem.createDirectory(directory);
  await fileSystem.writeFile(localUri, file);
  return { localUri, sha256, sizeBytes: file.sizeBytes };
}
