import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZE, type Tone } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Touchable } from '../base/touchable.component';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  tone = 'primary',
  isDisabled = false,
  'aria-label': accessibleName,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <AppText
        variant="title"
        color={isDisabled ? 'textMuted' : tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
  },
  label: { fontSize: 14 },
});
