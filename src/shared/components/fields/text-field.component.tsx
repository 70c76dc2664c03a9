import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useContext,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import {
  IconButton,
  type IconButtonProps,
} from '../buttons/icon-button.component';
import { IsInSheetContext } from '../sheets/sheet.context';
import { Field, type FieldProps } from './field.component';
import { useFieldStyles } from './field.style';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'style' | 'secureTextEntry'> {
  icon?: IconName;
  /** Unit shown after the text. */
  suffix?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  button?: IconButtonProps;
}

// A sheet follows the keyboard only for its own input component, whose ref is also a TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  suffix,
  isPassword = false,
  button,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton: IconButtonProps = {
    icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
    label: isRevealed ? 'Hide password' : 'Show password',
    onPress: () => setIsRevealed(!isRevealed),
  };
  const trailingButton = isPassword ? revealButton : button;
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error ? styles.invalidBox : null,
          trailingButton && styles.boxWithButton,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={!isPassword}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={isPassword && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {suffix ? <AppText color="textMuted">{suffix}</AppText> : null}
        {trailingButton && (
          <IconButton color="textMuted" iconSize={20} {...trailingButton} />
        )}
      </View>
    </Field>
  );
}
