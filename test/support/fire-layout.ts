import { fireEvent, screen } from '@testing-library/react-native';

/** Reports `size` to every rendered view that measures itself. Jest has no layout engine. */
export function fireLayout(size: { width: number; height: number }): void {
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  for (const view of views) {
    fireEvent(view, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, ...size } },
    });
  }
}
