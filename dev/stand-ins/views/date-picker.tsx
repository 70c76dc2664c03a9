import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/core/interfaces/views.interface';
import {
  parseLocalDate,
  toLocalDate,
} from '../../../src/shared/utils/local-date.util';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <form
      className="date-picker"
      action={fields => onSelect(parseLocalDate(String(fields.get('date'))))}
    >
      <input
        type="date"
        name="date"
        required
        aria-label={accessibilityLabel}
        defaultValue={toLocalDate(value)}
        min={minimumDate && toLocalDate(minimumDate)}
        max={maximumDate && toLocalDate(maximumDate)}
      />
      <button type="button" onClick={onDismiss}>
        Cancel
      </button>
      <button type="submit">OK</button>
    </form>
  );
}
