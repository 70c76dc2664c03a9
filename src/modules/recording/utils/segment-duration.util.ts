import { clamp } from 'es-toolkit/math';

import type { VideoQuality } from '../../../core/interfaces/camera.interface';
import { VIDEO_BITS_PER_SECOND } from '../../storage/constants/storage.constant';
import { SEGMENT_DURATION_MS } from '../../trips/constants/trip.constant';

/** Estimates the duration of a file whose end was never stored, from its size and bitrate. */
export function estimateDurationMs(
  sizeBytes: number,
  quality: VideoQuality,
): number {
  const durationS = (sizeBytes * 8) / VIDEO_BITS_PER_SECOND[quality];
  return clamp(Math.round(durationS * 1_000), 1, SEGMENT_DURATION_MS);
}
