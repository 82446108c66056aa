import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 50;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      icon="magnify"
      isPill
      isLabelInline
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="onSurfaceVariant"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
