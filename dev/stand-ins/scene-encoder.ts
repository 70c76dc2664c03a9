import {
  BufferTarget,
  CanvasSource,
  getFirstEncodableVideoCodec,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import type {
  EncodedFrame,
  FrameRequest,
} from '../../src/core/interfaces/camera.interface';
import type { SparseFile } from '../../test/fakes/file-system.fake';
import { drawRoadScene, type ScenePose } from './road-scene';

const VIDEO_SIZE = { width: 640, height: 360 };
const BOX_HEADER_BYTES = 8;

export interface SceneVideoWriter {
  /** Encodes the frames that end before `positionMs`. */
  writeFrames(positionMs: number, framesPerSecond: number): Promise<void>;
  finishVideo(durationMs: number, sizeBytes: number): Promise<SparseFile>;
}

function createContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  // A canvas in main memory avoids a GPU read-back for each frame.
  return new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;
}

/** Appends an MP4 `free` box, so that the file is as large as a phone's and still plays. */
function padVideo(video: ArrayBuffer, minSizeBytes: number): SparseFile {
  const bytes = new Uint8Array(video.byteLength + BOX_HEADER_BYTES);
  const sizeBytes = Math.max(minSizeBytes, bytes.length);
  bytes.set(new Uint8Array(video));
  new DataView(bytes.buffer).setUint32(
    video.byteLength,
    sizeBytes - video.byteLength,
  );
  bytes.set(new TextEncoder().encode('free'), video.byteLength + 4);
  return { bytes, sizeBytes };
}

/** Calls on the writer must not overlap. */
export async function createSceneVideoWriter(
  getPose: (positionMs: number) => ScenePose,
): Promise<SceneVideoWriter> {
  const codec = await getFirstEncodableVideoCodec(['avc', 'vp9'], VIDEO_SIZE);
  if (!codec) {
    throw new Error('This browser encodes neither H.264 nor VP9');
  }
  const context = createContext(VIDEO_SIZE.width, VIDEO_SIZE.height);
  const source = new CanvasSource(context.canvas, {
    codec,
    quality: new Quality({ bitrate: 300_000 }),
    keyFrameInterval: 5,
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  output.addVideoTrack(source);
  await output.start();
  let nextFrameMs = 0;

  async function writeFrame(durationMs: number): Promise<void> {
    drawRoadScene(context, getPose(nextFrameMs));
    await source.add(nextFrameMs / 1000, durationMs / 1000);
    nextFrameMs += durationMs;
  }

  return {
    async writeFrames(positionMs, framesPerSecond) {
      const frameDurationMs = Math.round(1000 / framesPerSecond);
      while (nextFrameMs + frameDurationMs < positionMs) {
        await writeFrame(frameDurationMs);
      }
    },
    async finishVideo(durationMs, sizeBytes) {
      await writeFrame(Math.max(1, durationMs - nextFrameMs));
      await output.finalize();
      return padVideo(output.target.buffer!, sizeBytes);
    },
  };
}

export async function encodeSceneFrame(
  pose: ScenePose,
  { longEdgePx, quality }: FrameRequest,
): Promise<EncodedFrame> {
  const context = createContext(longEdgePx, Math.round((longEdgePx * 9) / 16));
  const { canvas } = context;
  drawRoadScene(context, pose);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return {
    jpeg: await blob.arrayBuffer(),
    width: canvas.width,
    height: canvas.height,
  };
}
