import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CampusSheet } from '@/components/geography/campus-sheet';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { applyCampus } from '@/utils/search-filters';

import type { SearchProps } from './search-props';

export function CampusButton({ criteria, campus, onCriteriaChange }: SearchProps) {
  const { t } = useTranslation('search');
  const isNarrowWindow = useIsNarrowWindow();
  const sheet = useDisclosure();
  const areaName = criteria.campusId
    ? (campus?.name ?? t('header.yourCampus'))
    : (criteria.state ?? t('header.australia'));

  return (
    <>
      <Touchable accessibilityHint={t('header.changeCampus')} onPress={sheet.open}>
        <Text variant="caption" color="gray300" maxFontSizeMultiplier={1.3}>
          {t(criteria.campusId ? 'header.roomsNear' : 'header.roomsIn')}
        </Text>
        <Row gap="xs">
          <Text
            variant={isNarrowWindow ? 'bodyLarge' : 'headingLarge'}
            weight="bold"
            color="lime300"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {areaName}
          </Text>
          <Icon icon={ChevronDown} color="lime300" />
        </Row>
      </Touchable>
      <CampusSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={criteria.campusId}
        onSelect={(selectedCampus) => onCriteriaChange(applyCampus(criteria, selectedCampus))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
