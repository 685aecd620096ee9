import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { parseAmount } from '@/utils/money';

/** Parses typed text as a whole number, then applies the API's own rule for the field. */
export function parseWholeNumber(apiSchema: z.ZodType<number, number>) {
  return z
    .string()
    .trim()
    .min(1)
    .transform(parseAmount)
    .refine(Number.isInteger, { error: () => i18n.t('bond:form.wholeNumber') })
    .transform(Number)
    .pipe(apiSchema);
}
