import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { ModerationItem } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';

import { ItemSummary } from './item-summary';
import { Quote } from './quote';
import { VerdictButtons } from './verdict-buttons';

export function QueueCard({ item }: { item: ModerationItem }) {
  const evidencePath = `/moderation/${item.kind}/${item.id}`;

  return (
    <Card testID="queue-card">
      <Column gap="md">
        <Touchable onPress={() => router.push(evidencePath)}>
          <Column gap="md">
            <ItemSummary item={item} trailing={<Icon icon={ChevronRight} />} />
            <Quote text={item.report?.excerpt} numberOfLines={3} />
          </Column>
        </Touchable>
        <VerdictButtons
          item={item}
          size="small"
          onPress={(verdict) => router.push(`${evidencePath}?verdict=${verdict}`)}
        />
      </Column>
    </Card>
  );
}
