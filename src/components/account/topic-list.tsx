import type { IconComponent } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

type Topic = { icon: IconComponent; title: string; text: string };

export function TopicList({ topics }: { topics: Topic[] }) {
  return (
    <ScrollBody>
      {topics.map(({ icon, title, text }) => (
        <Row key={title} gap="lg" align="flex-start">
          <IconDisc icon={icon} color="lime800" background="lime100" />
          <Column gap="xxs" isFlexible>
            <Text role="heading" variant="bodyLarge" weight="bold">
              {title}
            </Text>
            <Text color="gray600">{text}</Text>
          </Column>
        </Row>
      ))}
    </ScrollBody>
  );
}
