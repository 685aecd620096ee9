import { getCountryCallingCode } from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountrySheet } from '@/components/onboarding/country-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { COUNTRY_NAMES } from '@/i18n/country-names';
import { getCurrentLanguage } from '@/i18n/i18n';
import { updatePhoneText, type PhoneInput } from '@/utils/phone';

const MAX_TEXT_LENGTH = 40;

type PhoneFieldProps = {
  value: PhoneInput;
  onChange: (value: PhoneInput) => void;
  onSubmit?: () => void;
  label?: string;
  error?: string;
};

export function PhoneField({ value, onChange, onSubmit, label, error }: PhoneFieldProps) {
  const { t } = useTranslation('onboarding');
  const countrySheet = useDisclosure();
  const callingCode = `+${getCountryCallingCode(value.country)}`;
  const countryName = COUNTRY_NAMES[getCurrentLanguage()][value.country];

  const countryButton = (
    <Touchable
      aria-label={t('phone.countryLabel', { countryName, callingCode })}
      onPress={countrySheet.open}
      style={styles.country}
    >
      <Text variant="bodyLarge" maxFontSizeMultiplier={1.3}>
        <Text weight="bold">{value.country}</Text> {callingCode}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );

  return (
    <>
      <TextField
        label={label ?? t('phone.label')}
        error={error}
        prefix={countryButton}
        value={value.text}
        onChangeText={(text) => onChange(updatePhoneText(value, text))}
        onSubmitEditing={onSubmit}
        maxLength={MAX_TEXT_LENGTH}
        keyboardType="phone-pad"
        autoComplete="tel"
        textContentType="telephoneNumber"
      />
      <CountrySheet
        isOpen={countrySheet.isOpen}
        onClose={countrySheet.close}
        value={value.country}
        onSelect={(country) => onChange({ ...value, country })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginRight: spacing.xs,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.gray300,
  },
});
