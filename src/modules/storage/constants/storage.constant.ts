import type { VideoQuality } from '../../../core/interfaces/camera.interface';

export const BYTES_PER_MB = 1_000_000;

export const VIDEO_BITS_PER_SECOND: Record<VideoQuality, number> = {
  '720p': 4_000_000,
  '1080p': 8_000_000,
};

/** Below this much free space video stops and GPS continues. */
export const MIN_FREE_DISK_BYTES = 300 * BYTES_PER_MB;

/** The newest segments may show a collision that nothing has protected yet. */
export const RETAINED_SEGMENT_COUNT = 5;

export const STORAGE_LIMIT_OPTIONS_MB = [
  500, 1_000, 2_000, 4_000, 8_000, 12_000, 20_000,
];
