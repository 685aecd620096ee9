import { useTranslation } from 'react-i18next';

import { SliderField } from '@/components/ui/slider-field';

type LimitSliderProps = {
  label: string;
  limit: number | null;
  minimumValue: number;
  maximumValue: number;
  step: number;
  formatLimit: (limit: number) => string;
  onChange: (limit: number | null) => void;
};

/** A slider for an upper limit. One step past `maximumValue` means no limit. */
export function LimitSlider({
  limit,
  maximumValue,
  formatLimit,
  onChange,
  ...sliderProps
}: LimitSliderProps) {
  const { t } = useTranslation('search');
  const unlimitedValue = maximumValue + sliderProps.step;

  return (
    <SliderField
      {...sliderProps}
      maximumValue={unlimitedValue}
      value={limit ?? unlimitedValue}
      formatValue={(value) => (value >= unlimitedValue ? t('filters.noLimit') : formatLimit(value))}
      onChange={(value) => onChange(value >= unlimitedValue ? null : Math.round(value))}
    />
  );
}
