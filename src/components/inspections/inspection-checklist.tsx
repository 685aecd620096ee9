import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/checkbox';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import {
  CHECKLIST_ITEMS,
  setChecklistItem,
  useInspectionChecklistStore,
} from '@/stores/inspection-checklist-store';

export function InspectionChecklist({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation('inspections');
  const checklist = useInspectionChecklistStore((state) => state.checklists[inspectionId]);
  const checkedCount = CHECKLIST_ITEMS.filter((item) => checklist?.[item]).length;

  return (
    <Column gap="xs">
      <SectionHeading
        title={t('checklist.title')}
        detail={t('checklist.progress', { checkedCount, totalCount: CHECKLIST_ITEMS.length })}
      />
      {CHECKLIST_ITEMS.map((item) => (
        <Checkbox
          key={item}
          label={t(`checklist.items.${item}`)}
          value={checklist?.[item] ?? false}
          onChange={(isChecked) => setChecklistItem(inspectionId, item, isChecked)}
        />
      ))}
    </Column>
  );
}
