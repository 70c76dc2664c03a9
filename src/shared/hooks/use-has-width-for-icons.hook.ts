import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** False with large text on a narrow screen, where rows omit their decorative icon or thumbnail. */
export function useHasWidthForIcons(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SCALED_WIDTH;
}
