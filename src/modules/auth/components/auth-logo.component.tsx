import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Logo } from '../../../shared/components';

const SMALL_SCREEN_HEIGHT = 700;
const SMALL_SCREEN_LOGO_SIZE = 48;

/** Shrinks on a small phone, so that the screen's content stays visible. */
export function AuthLogo({ size = 84 }: { size?: number }): ReactElement {
  const { height } = useSafeAreaFrame();
  return (
    <Logo size={height < SMALL_SCREEN_HEIGHT ? SMALL_SCREEN_LOGO_SIZE : size} />
  );
}
