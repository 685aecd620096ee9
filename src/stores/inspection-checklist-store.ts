import { createUserStore } from '@/stores/user-store';

export const CHECKLIST_ITEMS = [
  'matchesPhotos',
  'locks',
  'smokeAlarms',
  'occupancy',
  'condition',
  'agreement',
  'bond',
] as const;

type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];

type ChecklistState = {
  /** Keyed by inspection ID. */
  checklists: Record<string, Partial<Record<ChecklistItem, boolean>>>;
};

export const useInspectionChecklistStore = createUserStore<ChecklistState>(
  'inspection-checklists',
  () => ({ checklists: {} }),
);

export function setChecklistItem(inspectionId: string, item: ChecklistItem, isChecked: boolean) {
  useInspectionChecklistStore.setState(({ checklists }) => ({
    checklists: {
      ...checklists,
      [inspectionId]: { ...checklists[inspectionId], [item]: isChecked },
    },
  }));
}
