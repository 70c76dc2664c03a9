import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { LiveFrameProps } from '../../../src/core/interfaces/views.interface';

export function LiveFrame({ frame, style }: LiveFrameProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current!;
    createImageBitmap(new Blob([frame.jpeg], { type: 'image/jpeg' })).then(
      bitmap => {
        canvas.width = bitmap.width;
        canvas.height = bitmap.height;
        canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
      },
    );
  }, [frame]);

  return (
    <View style={style} testID="live-frame">
      <canvas ref={canvasRef} className="native-view" />
    </View>
  );
}
