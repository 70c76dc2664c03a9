import { useCallback, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { Point } from './projection.util';
import { panViewport, type Viewport, zoomViewport } from './viewport.util';

/** Below the scroll view's own threshold, so that the map decides first. */
const DRAG_THRESHOLD_PX = 6;

type Adjustment = Partial<Pick<Viewport, 'center' | 'unitsPerPixel'>>;

interface MapViewport {
  viewport: Viewport;
  gesture: ComposedGesture;
  isAdjusted: boolean;
  zoomMap(factor: number, focus?: Point): void;
  resetViewport(): void;
}

/** Applies the user's pan and zoom to `defaultViewport`. Zooming alone does not stop following. */
export function useMapViewport(
  defaultViewport: Viewport,
  isFollowing: boolean,
): MapViewport {
  const [adjustment, setAdjustment] = useState<Adjustment | null>(null);
  const isAdjusted = adjustment !== null;

  const panMap = useCallback(
    (offset: Point) =>
      setAdjustment(current => ({
        ...current,
        center: panViewport({ ...defaultViewport, ...current }, offset).center,
      })),
    [defaultViewport],
  );

  const zoomMap = useCallback(
    (factor: number, focus?: Point) =>
      setAdjustment(current => {
        const { center, unitsPerPixel } = zoomViewport(
          { ...defaultViewport, ...current },
          factor,
          focus,
        );
        return isFollowing && !current?.center
          ? { unitsPerPixel }
          : { center, unitsPerPixel };
      }),
    [defaultViewport, isFollowing],
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        zoomMap(scaleChange, { x: focalX, y: focalY }),
      );
    const pan = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
      .onChange(({ changeX, changeY }) => panMap({ x: changeX, y: changeY }));
    // A vertical drag scrolls the screen until the user has moved or zoomed the map.
    return Gesture.Simultaneous(
      pinch,
      isAdjusted
        ? pan.activeOffsetY([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
        : pan.failOffsetY([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX]),
    );
  }, [isAdjusted, panMap, zoomMap]);

  return {
    viewport: { ...defaultViewport, ...adjustment },
    gesture,
    isAdjusted,
    zoomMap,
    resetViewport: () => setAdjustment(null),
  };
}
