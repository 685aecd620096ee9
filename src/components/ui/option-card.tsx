import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import type { IconComponent } from './icon';
import { IconDisc } from './icon-disc';
import { Illustration, type IllustrationName } from './illustration';
import { SelectionIndicator } from './selection-indicator';
import { Text } from './text';
import { Touchable } from './touchable';

type OptionCardProps = {
  title: string;
  description?: string;
  illustration?: IllustrationName;
  icon?: IconComponent;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionCard({
  title,
  description,
  illustration,
  icon,
  isSelected,
  onPress,
}: OptionCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.card, isSelected && styles.selected]}
    >
      {illustration && <Illustration name={illustration} width={76} />}
      {icon && <IconDisc icon={icon} background={isSelected ? 'white' : 'gray100'} />}
      <View style={styles.labels}>
        <Text variant="bodyLarge" weight="bold">
          {title}
        </Text>
        {description ? <Text color="gray600">{description}</Text> : null}
      </View>
      <SelectionIndicator isSelected={isSelected} shape="circle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.gray300,
    backgroundColor: colors.white,
  },
  selected: {
    padding: 13,
    borderWidth: 2,
    borderColor: colors.gray800,
    backgroundColor: colors.lime50,
  },
  labels: { flex: 1 },
});
