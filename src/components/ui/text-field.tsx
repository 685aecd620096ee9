import { use, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import { colors, fontFamilies, sizes, spacing, typography } from '@/constants/theme';

import { Field, fieldBoxStyles, type FieldProps } from './field';
import { IsInSheetContext } from './sheet-context';
import { Text } from './text';

type TextFieldHandle = Pick<TextInput, 'focus' | 'blur'>;

export type TextFieldProps = TextInputProps &
  FieldProps & {
    prefix?: ReactNode;
    ref?: Ref<TextFieldHandle>;
  };

function Prefix({ children }: { children: ReactNode }) {
  if (typeof children !== 'string') return children;

  return (
    <Text variant="bodyLarge" color="gray600">
      {children}
    </Text>
  );
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  prefix,
  ref,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextFieldHandle>(null);
  const { SheetTextInput } = useAdapters();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
  }));

  return (
    <Field label={label} hint={hint} error={error} containerStyle={containerStyle}>
      <View
        style={[
          fieldBoxStyles.box,
          isFocused && !error && fieldBoxStyles.focused,
          Boolean(error) && fieldBoxStyles.invalid,
          inputProps.editable === false && fieldBoxStyles.disabled,
        ]}
      >
        <Prefix>{prefix}</Prefix>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.gray600}
          cursorColor={colors.lime700}
          maxFontSizeMultiplier={2}
          {...inputProps}
          ref={(input: TextFieldHandle | null | undefined) => {
            inputRef.current = input ?? null;
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.gray900,
    fontFamily: fontFamilies.regular,
    fontSize: typography.bodyLarge.fontSize,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
