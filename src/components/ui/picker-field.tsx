import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Field, fieldBoxStyles, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

export type PickerFieldProps = FieldProps & {
  label: string;
  valueLabel?: string;
  placeholder?: string;
  icon?: IconComponent;
  disabled?: boolean;
  onPress: () => void;
  /** Replaces the icon with a clear button while there is a value. */
  onClear?: () => void;
};

/** A field that shows a value and opens a picker. */
export function PickerField({
  valueLabel,
  placeholder,
  icon = ChevronDown,
  disabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation('ui');
  const displayedText = valueLabel || (placeholder ?? t('select'));
  const isClearable = Boolean(valueLabel && onClear);

  return (
    <Field {...fieldProps}>
      <View>
        <Touchable
          aria-label={`${fieldProps.label}: ${displayedText}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[
            fieldBoxStyles.box,
            Boolean(fieldProps.error) && fieldBoxStyles.invalid,
            isClearable && styles.clearable,
            disabled && [fieldBoxStyles.disabled, styles.disabled],
          ]}
        >
          <Text
            variant="bodyLarge"
            color={valueLabel ? 'gray900' : 'gray600'}
            numberOfLines={1}
            style={styles.value}
          >
            {displayedText}
          </Text>
          {!isClearable && <Icon icon={icon} size={18} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon={X}
            label={t('clearField', { field: fieldProps.label })}
            size={24}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A locked value stays as legible as that of a read-only text field.
  disabled: { opacity: 1 },
  value: { flex: 1 },
  clearable: { paddingRight: sizes.touchTarget },
  clearButton: { position: 'absolute', top: 0, right: spacing.xxs, bottom: 0 },
});
