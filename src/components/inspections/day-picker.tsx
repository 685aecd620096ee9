import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCalendarDate } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';

type DayPickerProps = {
  /** Calendar dates, `YYYY-MM-DD`. */
  dates: string[];
  value: string;
  onChange: (date: string) => void;
};

export function DayPicker({ dates, value, onChange }: DayPickerProps) {
  const { t } = useTranslation('inspections');

  return (
    <Column gap="sm">
      <SectionHeading
        size="small"
        title={t('pickDay')}
        detail={formatCalendarDate(value, 'monthYear')}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
        <Row
          role="radiogroup"
          aria-label={t('pickDay')}
          gap="sm"
          align="stretch"
          style={styles.row}
        >
          {dates.map((date) => {
            const isSelected = date === value;
            return (
              <Touchable
                key={date}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatCalendarDate(date, 'weekdayDayMonth')}
                onPress={() => {
                  playSelectionHaptic();
                  onChange(date);
                }}
                style={[styles.card, isSelected && styles.selected]}
              >
                <Text variant="caption" weight="medium" color={isSelected ? 'lime300' : 'gray600'}>
                  {formatCalendarDate(date, 'weekday')}
                </Text>
                <Text variant="headingLarge" color={isSelected ? 'white' : 'gray900'}>
                  {formatCalendarDate(date, 'day')}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.gutter },
  row: { paddingHorizontal: spacing.gutter },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    minHeight: 76,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.gray300,
  },
  selected: { borderColor: colors.gray800, backgroundColor: colors.gray800 },
});
