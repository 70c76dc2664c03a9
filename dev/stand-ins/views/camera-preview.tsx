import { type FC, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '../../../src/core/interfaces/views.interface';
import type { FakeCamera } from '../../../test/fakes/camera.fake';
import type { Drive } from '../drive';
import type { ReplayClock } from '../replay-clock';
import { drawRoadScene } from '../road-scene';

export function createCameraPreview(
  camera: FakeCamera,
  clock: ReplayClock,
  drive: Drive,
): FC<CameraPreviewProps> {
  return function CameraPreview({ style }) {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      const canvas = canvasRef.current!;
      const context = canvas.getContext('2d', { alpha: false })!;
      let drawnKey = '';
      let frameId = requestAnimationFrame(drawFrame);

      function drawFrame(): void {
        frameId = requestAnimationFrame(drawFrame);
        const pose = camera.isRunning()
          ? drive.getPose(clock.getNowMs())
          : null;
        const key = JSON.stringify([
          pose,
          canvas.clientWidth,
          canvas.clientHeight,
        ]);
        if (key === drawnKey || clock.getSpeed() === Infinity) {
          return;
        }
        drawnKey = key;
        // Assigning the size also clears the canvas to black.
        canvas.width = canvas.clientWidth * devicePixelRatio;
        canvas.height = canvas.clientHeight * devicePixelRatio;
        if (pose) {
          drawRoadScene(context, pose);
        }
      }

      return () => cancelAnimationFrame(frameId);
    }, []);

    return (
      <View style={style} testID="camera-preview">
        <canvas ref={canvasRef} className="native-view" />
      </View>
    );
  };
}
