import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import type { ThreadFilter } from '@/queries/keys/threads';

import { ThreadList } from './thread-list';

const SEGMENTS = ['all', 'rooms', 'roommates'] as const;

type Segment = (typeof SEGMENTS)[number];

const FILTERS: Record<Segment, ThreadFilter> = {
  all: {},
  rooms: { type: ['listing'] },
  roommates: { type: ['roommate', 'group'] },
};

export function StudentChats() {
  const { t } = useTranslation('chat');
  const [segment, setSegment] = useState<Segment>('all');
  const emptyAction =
    segment === 'roommates'
      ? { label: t('list.findRoommates'), onPress: () => router.navigate('/roommates') }
      : { label: t('list.findRoom'), onPress: () => router.navigate('/search') };

  return (
    <>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      <ThreadList
        key={segment}
        filter={FILTERS[segment]}
        emptyState={
          <EmptyState
            illustration="empty-chat"
            title={t('list.emptyTitle')}
            message={t('list.emptyStudent')}
            action={emptyAction}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { margin: spacing.gutter, marginBottom: spacing.sm },
});
