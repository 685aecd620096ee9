import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { formatInstant, isDeviceTimeZone } from '@/utils/dates';
import { formatTimeZone } from '@/utils/inspections';

type TimePickerProps = {
  role: 'radio' | 'checkbox';
  options: { value: string; startsAt: Date | string }[];
  timeZone: string;
  selectedValues: (string | undefined)[];
  onPress: (value: string) => void;
};

/** Shows times in the listing's zone, and names that zone when the device's differs. */
export function TimePicker({ role, options, timeZone, selectedValues, onPress }: TimePickerProps) {
  const { t } = useTranslation('inspections');
  const isOtherZone = options.some(({ startsAt }) => !isDeviceTimeZone(timeZone, startsAt));

  return (
    <Column gap="xs">
      <Row
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={t('pickTime')}
        isWrapping
        style={styles.grid}
      >
        {options.map(({ value, startsAt }) => (
          <View key={value} style={styles.cell}>
            <Chip
              role={role}
              label={formatInstant(startsAt, 'time', timeZone)}
              isSelected={selectedValues.includes(value)}
              onPress={() => onPress(value)}
              style={styles.chip}
            />
          </View>
        ))}
      </Row>
      {isOtherZone && (
        <IconText icon={Globe} weight="medium" color="blue800">
          {formatTimeZone(timeZone)}
        </IconText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.xs },
  // Three columns, or fewer when a label needs the width.
  cell: { minWidth: '33.3%', padding: spacing.xs },
  chip: { paddingHorizontal: spacing.sm },
});
