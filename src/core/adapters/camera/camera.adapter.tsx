import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  type CameraPreviewOutput,
  NativePreviewView,
} from 'react-native-vision-camera';

import type { Camera } from '../../interfaces/camera.interface';
import type { CameraPreviewProps } from '../../interfaces/views.interface';
import { createObservable } from '../../state/observable';
import { useObservable } from '../../state/use-observable.hook';
import { openCameraSession } from './camera-session';

const VIDEO_FORMAT =
  Platform.OS === 'ios'
    ? { extension: 'mov', mediaType: 'video/quicktime' }
    : { extension: 'mp4', mediaType: 'video/mp4' };

/** The session lives outside React, so a recording does not depend on the preview being mounted. */
export function createCamera(): {
  camera: Camera;
  CameraPreview: ComponentType<CameraPreviewProps>;
} {
  const activePreview = createObservable<CameraPreviewOutput | undefined>(
    undefined,
  );

  function CameraPreview({
    style,
  }: CameraPreviewProps): ReactElement | undefined {
    const previewOutput = useObservable(activePreview);
    return (
      previewOutput && (
        <NativePreviewView
          previewOutput={previewOutput}
          resizeMode="cover"
          style={style}
        />
      )
    );
  }

  return {
    CameraPreview,
    camera: {
      videoFormat: VIDEO_FORMAT,
      openSession: options => openCameraSession(options, activePreview),
    },
  };
}
