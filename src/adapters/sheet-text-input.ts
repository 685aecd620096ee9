import type { RefCallback } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** An input that moves its enclosing sheet above the on-screen keyboard. */
export type SheetTextInputProps = TextInputProps & {
  ref?: RefCallback<Pick<TextInput, 'focus' | 'blur'> | undefined>;
};
