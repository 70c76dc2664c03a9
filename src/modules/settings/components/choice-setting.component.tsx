import { type ReactElement, useState } from 'react';

import {
  type ChoiceOption,
  ChoiceSheet,
  type IconName,
  SettingRow,
  showToast,
} from '../../../shared/components';
import {
  usePreferences,
  useUpdatePreferences,
} from '../../preferences/hooks/use-preferences.hook';
import type { Preferences } from '../../preferences/interfaces/preferences.interface';

interface ChoiceSettingProps<Key extends keyof Preferences> {
  preferenceKey: Key;
  icon: IconName;
  label: string;
  description?: string;
  sheetMessage: string;
  options: readonly ChoiceOption<Preferences[Key]>[];
}

/** A row that shows one preference and opens a sheet of its values. */
export function ChoiceSetting<Key extends 'units' | 'sensitivity' | 'quality'>({
  preferenceKey,
  sheetMessage,
  options,
  ...rowProps
}: ChoiceSettingProps<Key>): ReactElement {
  const currentValue = usePreferences()[preferenceKey];
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const findLabel = (value: Preferences[Key]): string | undefined =>
    options.find(option => option.value === value)?.label;
  return (
    <>
      <SettingRow
        {...rowProps}
        value={findLabel(currentValue)}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.label}
        message={sheetMessage}
        options={options}
        value={currentValue}
        onSelect={value => {
          updatePreferences({ [preferenceKey]: value });
          showToast(
            `${rowProps.label} set to ${findLabel(value)?.toLowerCase()}`,
          );
        }}
      />
    </>
  );
}
