import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_LONG_EDGE = 680;

export function useRecordingLayout(): {
  isLandscape: boolean;
  isCompact: boolean;
} {
  const { width, height } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isCompact: Math.max(width, height) <= MAX_COMPACT_LONG_EDGE,
  };
}
