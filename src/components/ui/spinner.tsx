import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

export function Spinner({
  color = 'lime700',
  style,
}: {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('ui');
  return (
    <ActivityIndicator accessibilityLabel={t('loading')} color={colors[color]} style={style} />
  );
}
