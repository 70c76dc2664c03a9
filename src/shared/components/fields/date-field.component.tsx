import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useAdapters } from '../../../core/adapters.context';
import { useToday } from '../../hooks/use-today.hook';
import { formatRelativeDate } from '../../utils/date-format.util';
import {
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../utils/local-date.util';
import type { FieldProps } from './field.component';
import { useFieldStyles } from './field.style';
import { SelectField } from './select-field.component';

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  placeholder?: string;
  minimumDate?: LocalDate | null;
  maximumDate?: LocalDate | null;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  placeholder = 'Choose a date',
  minimumDate,
  maximumDate,
  onChange,
  style,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useAdapters().views;
  const styles = useFieldStyles();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        value={value === null ? placeholder : formatRelativeDate(value, today)}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
      />
      {isPickerOpen && (
        <DatePicker
          accessibilityLabel={fieldProps.label}
          value={parseLocalDate(value ?? maximumDate ?? today)}
          minimumDate={minimumDate ? parseLocalDate(minimumDate) : undefined}
          maximumDate={maximumDate ? parseLocalDate(maximumDate) : undefined}
          onSelect={date => {
            setIsPickerOpen(false);
            onChange(toLocalDate(date));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
