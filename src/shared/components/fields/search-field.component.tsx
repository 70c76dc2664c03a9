import type { ReactElement } from 'react';

import type { IconButtonProps } from '../buttons/icon-button.component';
import { TextField } from './text-field.component';

interface SearchFieldProps {
  /** Placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton: IconButtonProps = {
    icon: 'close-circle',
    label: 'Clear search',
    onPress: () => props.onChangeText(''),
  };
  return (
    <TextField
      {...props}
      role="searchbox"
      isLabelHidden
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      button={props.value ? clearButton : undefined}
    />
  );
}
