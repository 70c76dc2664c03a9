import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '../base/app-text.component';
import { useFieldStyles } from './field.style';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}
