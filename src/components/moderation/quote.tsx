import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

/** Text that a member or a moderator wrote. Renders nothing when `text` is empty. */
export function Quote({ text, numberOfLines }: { text?: string; numberOfLines?: number }) {
  if (!text) return null;
  return (
    <View style={styles.quote}>
      <Text color="gray700" numberOfLines={numberOfLines}>
        “{text}”
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.gray100 },
});
