import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EDITOR_STEPS } from '@/components/editor/editor-steps';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

type StepTabsProps = { stepIndex: number; onSelect: (stepIndex: number) => void };

export function StepTabs({ stepIndex, onSelect }: StepTabsProps) {
  const { t } = useTranslation('editor');

  return (
    <View role="tablist" style={styles.tabs}>
      {EDITOR_STEPS.map(({ name }, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={index === stepIndex}
          onPress={() => onSelect(index)}
          style={styles.tab}
        >
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant="caption"
            weight={index === stepIndex ? 'bold' : 'regular'}
            color={index === stepIndex ? 'lime300' : 'gray300'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {t(`${name}.name`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: 6, marginVertical: -spacing.xs },
  tab: { flex: 1, justifyContent: 'center', gap: 6, minHeight: sizes.touchTarget },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.translucentWhite },
  reachedBar: { backgroundColor: colors.lime300 },
});
