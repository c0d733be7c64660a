import type { ComponentProps } from 'react';
import { TextField } from './TextField';

export function EmailField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}
