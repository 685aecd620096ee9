import { z } from 'zod';

import type { ReceiptCheckRequest } from '@/api/generated';
import { zBondRuleContent, zReceiptCheckRequest, zState } from '@/api/generated/zod.gen';
import { getErrorCodeMessage } from '@/i18n/error-message';
import { i18n } from '@/i18n/i18n';
import { parseWholeNumber } from '@/utils/whole-number-schema';

/** The `listingId` of the receipt form when the user types the terms instead. */
export const TYPED_TERMS = 'typed';

const typedTermsSchema = z.object({
  state: zState,
  rentWeekly: parseWholeNumber(zReceiptCheckRequest.shape.rentWeekly.unwrap()),
  bondAmount: parseWholeNumber(zReceiptCheckRequest.shape.bondAmount.unwrap()),
});

const fileKeySchema = z.string().min(1, { error: () => i18n.t('bond:form.fileRequired') });

export type ReceiptFormValues = z.input<typeof typedTermsSchema> & {
  listingId: string;
  fileKey: string;
};

export type ReceiptFormOutput = Omit<ReceiptCheckRequest, 'id'>;

/** The typed terms are required only when no listing is chosen. */
export function getReceiptFormSchema({ listingId }: ReceiptFormValues) {
  const schema: z.ZodType<ReceiptFormOutput, Partial<ReceiptFormValues>> = listingId === TYPED_TERMS
    ? typedTermsSchema.extend({ fileKey: fileKeySchema })
    : z.object({ listingId: z.string(), fileKey: fileKeySchema });
  return schema as z.ZodType<ReceiptFormOutput, ReceiptFormValues>;
}

export const bondRuleFormSchema = z.object({
  maxWeeks: parseWholeNumber(zBondRuleContent.shape.maxWeeks),
  lodgeBody: z.string().trim().pipe(zBondRuleContent.shape.lodgeBody),
  lodgeDays: parseWholeNumber(zBondRuleContent.shape.lodgeDays),
  lodgeDaysUnit: zBondRuleContent.shape.lodgeDaysUnit,
  websiteUrl: z.string().trim().pipe(zBondRuleContent.shape.websiteUrl),
  notes: zBondRuleContent.shape.notes.refine((notes) => notes.en?.trim(), {
    path: ['en'],
    error: () => getErrorCodeMessage('field_required'),
  }),
});

export type BondRuleFormValues = z.input<typeof bondRuleFormSchema>;
