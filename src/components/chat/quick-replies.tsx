import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Thread } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';

type QuickRepliesProps = { thread: Thread; onSelect: (text: string) => void };

function getReplyGroup({ type, isCallerHost }: Thread) {
  if (type !== 'listing') return 'roommate';
  return isCallerHost ? 'host' : 'student';
}

/** Each sentence is in the server's phrase table, so it translates without an engine. */
export function QuickReplies({ thread, onSelect }: QuickRepliesProps) {
  const { t } = useTranslation('chat');
  const replies = Object.values(
    t(`quickReplies.${getReplyGroup(thread)}`, { returnObjects: true }),
  );

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('composer.quickReplies')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {replies.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
