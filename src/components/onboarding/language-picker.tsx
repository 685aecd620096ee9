import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { OptionSheet } from '@/components/ui/option-sheet';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/constants/languages';
import { useDisclosure } from '@/hooks/use-disclosure';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type LanguagePickerProps = { value: Language; onChange: (language: Language) => void };

export function LanguagePicker({ value, onChange }: LanguagePickerProps) {
  return <ChipGroup layout="grid" options={LANGUAGE_OPTIONS} value={value} onChange={onChange} />;
}

export function LanguageSheet({
  value,
  onChange,
  ...sheetProps
}: LanguagePickerProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('onboarding');

  return (
    <OptionSheet
      {...sheetProps}
      title={t('language.title')}
      options={LANGUAGE_OPTIONS}
      value={value}
      onSelect={onChange}
    />
  );
}

/** A pill for the slate header that opens the language sheet. */
export function LanguageButton({ value, onChange }: LanguagePickerProps) {
  const { t } = useTranslation('onboarding');
  const sheet = useDisclosure();

  return (
    <>
      <Chip
        isOnDark
        label={LANGUAGE_NAMES[value]}
        aria-label={t('language.buttonLabel', { languageName: LANGUAGE_NAMES[value] })}
        icon={Globe}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <LanguageSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
