import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, sizes, spacing } from '@/constants/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type AccordionProps = {
  title: string;
  icon?: IconComponent;
  children: ReactNode;
};

export function Accordion({ title, icon, children }: AccordionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isExpanded ? '180deg' : '0deg', { duration: motion.fastDurationMs }) },
    ],
  }));

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {icon && <Icon icon={icon} />}
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
        <Animated.View style={chevronStyle}>
          <Icon icon={ChevronDown} />
        </Animated.View>
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
