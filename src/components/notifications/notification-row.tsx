import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '@/api/generated';
import { IconDisc } from '@/components/ui/icon-disc';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatRelativeTime } from '@/utils/dates';

import { getNotificationIcon } from './category-icons';

type NotificationRowProps = {
  notification: Notification;
  /** Without it, the row is plain text. */
  onPress?: () => void;
};

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const { title, body, isRead } = notification;
  const time = formatRelativeTime(notification.createdAt);
  const label = [!isRead && t('unread'), title, body, time].filter(Boolean).join(', ');

  const content = (
    <>
      <IconDisc
        icon={getNotificationIcon(notification)}
        color={isRead ? 'gray600' : 'blue800'}
        background={isRead ? 'gray100' : 'blue100'}
      />
      <Column gap="xxs" isFlexible>
        <Text variant="bodyLarge" weight={isRead ? 'medium' : 'bold'}>
          {title}
        </Text>
        <Text color={isRead ? 'gray600' : 'gray900'}>{body}</Text>
        <Text
          variant="caption"
          weight={isRead ? 'regular' : 'bold'}
          color={isRead ? 'gray600' : 'lime700'}
        >
          {time}
        </Text>
      </Column>
      <View style={[styles.dot, !isRead && styles.unreadDot]} />
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  dot: { width: 10, height: 10, marginTop: 7, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.lime700 },
});
