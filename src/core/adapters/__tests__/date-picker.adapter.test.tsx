import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from '../date-picker.adapter';

jest.mock('@react-native-community/datetimepicker', () => () => null);

it('selects the initially shown day on iOS', () => {
  const value = new Date(2026, 0, 15);
  const onSelect = jest.fn();
  render(
    <DatePicker
      value={value}
      accessibilityLabel="First day"
      onSelect={onSelect}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Use this day' }));

  expect(onSelect).toHaveBeenCalledWith(value);
});
