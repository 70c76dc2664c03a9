import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../base/icon.component';
import { ListCard } from '../layout/card.component';
import { ListRow } from '../layout/list-row.component';
import { Sheet, type SheetProps } from './sheet.component';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value> extends SheetProps {
  options: readonly ChoiceOption<Value>[];
  /** The selected option's value; undefined when none is selected. */
  value?: Value;
  /** Called after `onClose`, so that it can open another sheet. */
  onSelect: (value: Value) => void;
}

export function ChoiceSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListCard>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                icon={option.icon}
                title={option.label}
                subtitle={option.description}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'primary' : 'textMuted'}
                  />
                }
                onPress={() => {
                  sheetProps.onClose();
                  onSelect(option.value);
                }}
              />
            );
          })}
        </ListCard>
      </View>
      {children}
    </Sheet>
  );
}
