import type { VideoSegment } from '../../../core/database/schema';

type SegmentIdentity = Pick<VideoSegment, 'id' | 'index' | 'startedAt'>;

const FILE_NAME_PATTERN = /^(\d+)_(\d+)_([0-9a-f-]{36})\.\w+$/;

/** The name holds enough to rebuild the segment's row if that was never stored. */
export function formatSegmentFileName(
  { id, index, startedAt }: SegmentIdentity,
  extension: string,
): string {
  return `${index}_${startedAt}_${id}.${extension}`;
}

export function parseSegmentFileName(fileName: string): SegmentIdentity | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  return (
    match && {
      index: Number(match[1]),
      startedAt: Number(match[2]),
      id: match[3],
    }
  );
}
