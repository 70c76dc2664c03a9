import type {
  EncodedFrame,
  FrameEncoder,
  FrameRequest,
} from '../../src/core/interfaces/camera.interface';

/** One frame of a 30 fps camera. */
const ENCODE_DURATION_MS = 33;

// Measured on motorway footage at 10 fps: 1,065 kbit/s for 640×360 at quality 50, and 535 kbit/s
// for 480×270 at quality 30. Lower qualities are assumed to be no smaller.
const QUALITY_50_BYTES_PER_PIXEL = 1_065_000 / 8 / 10 / (640 * 360);
const QUALITY_30_BYTES_PER_PIXEL = 535_000 / 8 / 10 / (480 * 270);
const JPEG_START_MARKER = [0xff, 0xd8];

export interface FakeFrameEncoder extends FrameEncoder {
  requests: FrameRequest[];
}

/** A frame with the size of a real JPEG, but no image. */
export function buildEncodedFrame({
  longEdgePx = 640,
  quality = 50,
}: Partial<FrameRequest> = {}): EncodedFrame {
  const width = longEdgePx;
  const height = (longEdgePx * 9) / 16;
  const bytesPerPixel =
    quality >= 50 ? QUALITY_50_BYTES_PER_PIXEL : QUALITY_30_BYTES_PER_PIXEL;
  const bytes = new Uint8Array(Math.round(width * height * bytesPerPixel));
  bytes.set(JPEG_START_MARKER);
  return { jpeg: bytes.buffer, width, height };
}

export function createFakeFrameEncoder(): FakeFrameEncoder {
  const requests: FrameRequest[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    requests,
    requestFrame(request, onEncoded) {
      requests.push(request);
      clearTimeout(timer);
      timer = setTimeout(
        () => onEncoded(buildEncodedFrame(request)),
        ENCODE_DURATION_MS,
      );
    },
  };
}
