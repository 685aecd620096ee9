import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListingPreview, Message } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import { ListingSummary } from './listing-summary';

const CORNER_RADIUS = 4;

type MessageBubbleProps = {
  kind: Message['kind'];
  text: string;
  listing?: ListingPreview;
  isOwn: boolean;
  onOpenOptions: () => void;
};

export function MessageBubble({ kind, text, listing, isOwn, onOpenOptions }: MessageBubbleProps) {
  const { t } = useTranslation('chat');
  const sideStyle = isOwn ? styles.ownSide : styles.otherSide;

  if (kind === 'listing') {
    const style = [styles.bubble, sideStyle, styles.outlined, styles.card];
    return <ListingSummary listing={listing} style={style} />;
  }
  if (kind === 'deleted') {
    return (
      <View style={[styles.bubble, sideStyle, styles.outlined]}>
        <Text color="gray600">{t('message.deleted')}</Text>
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('message.options')}
      onPress={onOpenOptions}
      onLongPress={onOpenOptions}
      style={[styles.bubble, sideStyle, isOwn ? styles.ownFill : styles.otherFill]}
    >
      <Text variant="bodyLarge" color={isOwn ? 'white' : 'gray900'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '82%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.bubble,
  },
  ownSide: { alignSelf: 'flex-end', borderTopRightRadius: CORNER_RADIUS },
  otherSide: { alignSelf: 'flex-start', borderTopLeftRadius: CORNER_RADIUS },
  ownFill: { backgroundColor: colors.gray800 },
  otherFill: { backgroundColor: colors.blue100 },
  outlined: { borderWidth: 1, borderColor: colors.gray200, backgroundColor: colors.white },
  card: { width: '90%', maxWidth: '90%', paddingHorizontal: spacing.md },
  text: { lineHeight: 22 },
});
