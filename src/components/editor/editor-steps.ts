import type { ListingField } from '@/types/listing-form';

type EditorStep = {
  name: 'basics' | 'inclusions' | 'photos' | 'address';
  /** In screen order. */
  fields: readonly ListingField[];
};

export const EDITOR_STEPS: readonly EditorStep[] = [
  {
    name: 'basics',
    fields: [
      'title',
      'suburbId',
      'rentWeekly',
      'bondAmount',
      'roomType',
      'availableFrom',
      'availableUntil',
      'minimumStayWeeks',
      'description',
    ],
  },
  {
    name: 'inclusions',
    fields: [
      'furnished',
      'billsIncluded',
      'billsWeeklyEstimate',
      'billsNote',
      'amenities',
      'occupantCount',
      'householdGender',
      'isHostResident',
      'houseRulePresets',
      'houseRules',
    ],
  },
  { name: 'photos', fields: ['photos', 'videoKey', 'isVideoFilmedByHost'] },
  { name: 'address', fields: ['addressLine', 'location'] },
];

export const EDITOR_FIELDS = EDITOR_STEPS.flatMap((step) => step.fields);

export const LAST_STEP_INDEX = EDITOR_STEPS.length - 1;

export function getStep(stepIndex: number): EditorStep {
  const step = EDITOR_STEPS[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside 0 to ${LAST_STEP_INDEX}`);
  return step;
}

export function findStepIndex(field: ListingField): number {
  return EDITOR_STEPS.findIndex((step) => step.fields.includes(field));
}
