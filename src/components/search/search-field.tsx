import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SuburbSheet } from '@/components/geography/suburb-sheet';
import { FilterButton } from '@/components/ui/filter-button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { applySuburb, getActiveFilterNames } from '@/utils/search-filters';

import type { SearchProps } from './search-props';

export function SearchField({
  criteria,
  campus,
  onCriteriaChange,
  onOpenFilters,
}: SearchProps & { onOpenFilters: () => void }) {
  const { t } = useTranslation(['search', 'ui']);
  const sheet = useDisclosure();
  const { suburb } = criteria;
  const panelFilterCount = getActiveFilterNames({ ...criteria, suburb: null }).length;

  return (
    <View style={styles.field}>
      <Touchable onPress={sheet.open} style={styles.suburbButton}>
        <Icon icon={Search} />
        <Text
          variant="bodyLarge"
          weight={suburb ? 'bold' : 'regular'}
          color={suburb ? 'gray900' : 'gray600'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.suburbName}
        >
          {suburb?.name ?? t('header.searchSuburb')}
        </Text>
      </Touchable>
      {suburb && (
        <IconButton
          icon={X}
          label={t('ui:remove', { name: suburb.name })}
          size={24}
          onPress={() => onCriteriaChange({ ...criteria, suburb: null })}
        />
      )}
      <FilterButton activeCount={panelFilterCount} onPress={onOpenFilters} />
      <SuburbSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        campusId={criteria.campusId}
        selectedIds={suburb ? [suburb.id] : []}
        onSelect={(selectedSuburb) =>
          onCriteriaChange(applySuburb(criteria, selectedSuburb, campus))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.searchField,
  },
  suburbButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingLeft: 18,
  },
  suburbName: { flex: 1 },
});
