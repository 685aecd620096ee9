import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Landmark from 'lucide-react-native/icons/landmark';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { zModerationItemKind } from '@/api/generated/zod.gen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { PanelScreen } from '@/components/ui/panel-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useModerationQueue } from '@/queries/use-moderation';

import { ModerationList } from './moderation-list';
import { QueueCard } from './queue-card';

const FILTERS = ['all', ...zModerationItemKind.options] as const;

export function QueueScreen() {
  const { t } = useTranslation('moderation');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const queueQuery = useModerationQueue(filter === 'all' ? undefined : filter);
  const menu = useDisclosure();

  return (
    <PanelScreen
      title={t('queue.title')}
      subtitle={t('queue.order')}
      actions={
        <>
          <NotificationBell />
          <IconButton
            icon={Ellipsis}
            label={t('queue.tools')}
            variant="translucent"
            onPress={menu.open}
          />
        </>
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filters}
        contentContainerStyle={styles.filtersContent}
      >
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
          style={styles.segments}
        />
      </ScrollView>
      <ModerationList
        key={filter}
        query={queueQuery}
        emptyState={{
          illustration: 'success',
          title: t(filter === 'all' ? 'queue.emptyTitle' : 'queue.emptyFilterTitle'),
          message: t('queue.emptyMessage'),
        }}
        getKey={(item) => item.id}
        renderItem={(item) => <QueueCard item={item} />}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('queue.tools')}
        actions={[
          {
            label: t('audit.title'),
            icon: ScrollText,
            onPress: () => router.push('/moderation/audit'),
          },
          {
            label: t('suspended.title'),
            icon: UserRoundX,
            onPress: () => router.push('/moderation/suspended'),
          },
          { label: t('queue.bondRules'), icon: Landmark, onPress: () => router.push('/bond') },
        ]}
      />
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, flexShrink: 0, marginTop: spacing.gutter },
  filtersContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  segments: { flexGrow: 1 },
});
