import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BondRuleContent, BondRuleNotes } from '@/api/generated';
import type { BondRuleFormValues } from '@/components/bond/form-schemas';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/constants/languages';

const MAX_NOTES_LENGTH = 1500;
const TRANSLATION_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

type BondNotesFieldsProps = {
  control: Control<BondRuleFormValues, unknown, BondRuleContent>;
  storedNotes: BondRuleNotes;
};

export function BondNotesFields({ control, storedNotes }: BondNotesFieldsProps) {
  const { t } = useTranslation('bond');
  const [language, setLanguage] = useState<Language>('zh');
  const notes = useWatch({ control, name: 'notes' });

  const isChanged = (code: Language) => notes[code]?.trim() !== storedNotes[code];
  const untranslatedLanguages = TRANSLATION_LANGUAGES.filter(
    (code) => !notes[code]?.trim() || (isChanged('en') && !isChanged(code)),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="notes.en"
        label={t('editor.notes', { language: LANGUAGE_NAMES.en })}
        hint={t('editor.notesHint')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
      {untranslatedLanguages.length > 0 && (
        <Notice
          tone="warning"
          icon={Languages}
          message={t('editor.untranslated', {
            languages: untranslatedLanguages.map((code) => LANGUAGE_NAMES[code]).join(', '),
          })}
        />
      )}
      <SelectField
        label={t('editor.translation')}
        options={TRANSLATION_LANGUAGES.map((code) => ({
          value: code,
          label: LANGUAGE_NAMES[code],
        }))}
        value={language}
        onChange={setLanguage}
      />
      <FormTextField
        key={language}
        control={control}
        name={`notes.${language}`}
        label={t('editor.notes', { language: LANGUAGE_NAMES[language] })}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
