import { type ReactElement, useMemo } from 'react';
import { type Image, Images, NativeNitroImage } from 'react-native-nitro-image';

import type { EncodedFrame } from '../../interfaces/camera.interface';
import type { LiveFrameProps } from '../../interfaces/views.interface';

/** Frames come from another user's phone, so one that is not a valid JPEG must not throw. */
function decodeFrame({ jpeg, width, height }: EncodedFrame): Image | undefined {
  try {
    return Images.loadFromEncodedImageData({
      buffer: jpeg,
      width,
      height,
      imageFormat: 'jpg',
    });
  } catch {
    return undefined;
  }
}

/** Images are left to the garbage collector: disposing one that is on display crashes Android. */
export function LiveFrame({ frame, style }: LiveFrameProps): ReactElement {
  const image = useMemo(() => decodeFrame(frame), [frame]);
  return <NativeNitroImage image={image} resizeMode="contain" style={style} />;
}
