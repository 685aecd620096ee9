import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { CountBadge } from './count-badge';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type FilterButtonProps = { activeCount: number; onPress: () => void; isOnDark?: boolean };

export function FilterButton({ activeCount, onPress, isOnDark = false }: FilterButtonProps) {
  const { t } = useTranslation('ui');
  const color = isOnDark ? 'white' : 'gray800';

  return (
    <Touchable
      aria-label={activeCount > 0 ? t('activeFilters', { activeCount }) : t('filters')}
      testID="filter-button"
      onPress={() => onPress()}
      style={[styles.button, isOnDark && styles.onDark]}
    >
      <Icon icon={SlidersHorizontal} size={16} color={color} />
      <Text weight="bold" color={color} maxFontSizeMultiplier={1.3}>
        {t('filters')}
      </Text>
      <CountBadge count={activeCount} isOnDark={isOnDark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.gray100,
  },
  onDark: { backgroundColor: colors.translucentWhite },
});
