import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './card';
import { Divider } from './divider';
import { Icon, type IconComponent } from './icon';
import { SectionHeading } from './section-heading';
import { Text } from './text';
import { Touchable } from './touchable';

type MenuRowProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  description?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** An element before the chevron, such as a badge. */
  trailing?: ReactNode;
  trailingIcon?: IconComponent | null;
  isDestructive?: boolean;
};

export function MenuRow({
  label,
  onPress,
  icon,
  description,
  value,
  trailing,
  trailingIcon = ChevronRight,
  isDestructive = false,
}: MenuRowProps) {
  const color = isDestructive ? 'red700' : 'gray900';

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.labels}>
        <Text variant="bodyLarge" weight="medium" color={color}>
          {label}
        </Text>
        {description ? <Text color="gray600">{description}</Text> : null}
      </View>
      {value ? (
        <Text color="gray600" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="gray600" />}
    </Touchable>
  );
}

/** Separates its rows with dividers. */
export function MenuCard({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} /> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
});
