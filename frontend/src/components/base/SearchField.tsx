import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      labelHidden
      icon="search-outline"
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear the search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
