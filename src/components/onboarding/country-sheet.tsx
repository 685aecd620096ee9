import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSheet } from '@/components/ui/search-sheet';
import type { Language } from '@/constants/languages';
import { COUNTRY_NAMES } from '@/i18n/country-names';
import { getCurrentLanguage } from '@/i18n/i18n';
import { matchesSearchQuery } from '@/utils/text-search';

/** Australia, then the countries of the app's languages. */
const SUGGESTED_COUNTRIES: CountryCode[] = [
  'AU',
  'CN',
  'IN',
  'NP',
  'VN',
  'CO',
  'ID',
  'BR',
  'TH',
  'KR',
];

type CountrySheetProps = {
  isOpen: boolean;
  onClose: () => void;
  value: CountryCode;
  onSelect: (country: CountryCode) => void;
};

function createCountryOptions(language: Language) {
  const names = COUNTRY_NAMES[language];
  const collator = new Intl.Collator(language);
  const otherCountries = getCountries()
    .filter((country) => !SUGGESTED_COUNTRIES.includes(country))
    .sort((first, second) => collator.compare(names[first], names[second]));

  return [...SUGGESTED_COUNTRIES, ...otherCountries].map((country) => {
    const label = `${names[country]} (+${getCountryCallingCode(country)})`;
    return {
      value: country,
      label,
      searchText: `${label} ${COUNTRY_NAMES.en[country]} ${country}`,
    };
  });
}

export function CountrySheet({ value, ...sheetProps }: CountrySheetProps) {
  const { t } = useTranslation('onboarding');
  const [query, setQuery] = useState('');
  const language = getCurrentLanguage();
  const options = useMemo(() => createCountryOptions(language), [language]);

  return (
    <SearchSheet
      {...sheetProps}
      title={t('phone.countryTitle')}
      searchLabel={t('phone.countrySearch')}
      onQueryChange={setQuery}
      options={options.filter((option) => matchesSearchQuery(option.searchText, query))}
      selectedValues={[value]}
    />
  );
}
