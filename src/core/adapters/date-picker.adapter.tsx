import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TextButton } from '../../shared/components';
import { useTheme } from '../../shared/theme';
import type { DatePickerProps } from '../interfaces/views.interface';

function AndroidDateDialog({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  // The library's component opens the dialog again whenever a prop changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosCalendar({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onSelect,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => onSelect(date)}
        style={styles.calendar}
      />
      {/* UIDatePicker emits no event for a tap on the day that is already selected. */}
      <TextButton label="Use this day" onPress={() => onSelect(value)} />
    </>
  );
}

export const DatePicker =
  Platform.OS === 'ios' ? IosCalendar : AndroidDateDialog;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
