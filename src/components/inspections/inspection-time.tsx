import Globe from 'lucide-react-native/icons/globe';

import type { Inspection } from '@/api/generated';
import { IconText } from '@/components/ui/icon-text';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatInstant } from '@/utils/dates';
import { getTimeZoneLabel } from '@/utils/inspections';

export function InspectionTime({ inspection }: { inspection: Inspection }) {
  const zoneLabel = getTimeZoneLabel(inspection);

  return (
    <Column>
      <Text variant="heading">
        {formatInstant(inspection.startsAt, 'dateTime', inspection.timeZone)}
      </Text>
      {zoneLabel && (
        <IconText icon={Globe} variant="caption" weight="medium" color="blue800">
          {zoneLabel}
        </IconText>
      )}
    </Column>
  );
}
