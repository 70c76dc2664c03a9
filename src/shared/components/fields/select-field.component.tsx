import type { ReactElement } from 'react';

import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../base/touchable.component';
import { Field, type FieldProps } from './field.component';
import { useFieldStyles } from './field.style';

interface SelectFieldProps extends FieldProps {
  value: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows `value` and opens a picker when pressed. */
export function SelectField({
  value,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={() => onPress()}
        style={[styles.box, fieldProps.error ? styles.invalidBox : null]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <AppText numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}
