import { z } from 'zod';

import { zCoordinates, zListingContent } from '@/api/generated/zod.gen';
import { getErrorCodeMessage } from '@/i18n/error-message';
import { i18n } from '@/i18n/i18n';
import type { BondRules } from '@/queries/use-bond-rules';
import type { ListingFormValues } from '@/types/listing-form';
import { splitLines, toListingContent } from '@/utils/listing-content';
import { parseAmount } from '@/utils/money';
import { parseWholeNumber } from '@/utils/whole-number-schema';

const { shape } = zListingContent;

type BondCap = { maxBondAmount: number; maxWeeks: number; state: string };

/** Returns undefined until the suburb, a valid rent and the rules are known. */
export function getBondCap(values: ListingFormValues, bondRules?: BondRules): BondCap | undefined {
  const { rentWeekly } = toListingContent(values);
  if (!values.suburb || !rentWeekly || !bondRules) return undefined;

  const { state, maxWeeks } = bondRules[values.suburb.state];
  return { maxBondAmount: rentWeekly * maxWeeks, maxWeeks, state };
}

export function exceedsBondCap(values: ListingFormValues, bondRules?: BondRules): boolean {
  const bondCap = getBondCap(values, bondRules);
  return bondCap !== undefined && (parseAmount(values.bondAmount) ?? 0) > bondCap.maxBondAmount;
}

function requireText(apiSchema: z.ZodOptional<z.ZodString>) {
  return z.string().trim().min(1).pipe(apiSchema.unwrap());
}

function parseOptionalNumber(text: string, apiSchema: z.ZodOptional<z.ZodType<number, number>>) {
  return text.trim() ? parseWholeNumber(apiSchema.unwrap()) : z.string();
}

function createErrorOptions(code: string, parameters?: BondCap) {
  return { error: () => getErrorCodeMessage(code, parameters) };
}

/**
 * The rules for publishing. Rules across fields read `values`, because zod skips an object's own
 * refinements while any of its fields is invalid.
 */
export function createListingSchema(values: ListingFormValues, bondRules?: BondRules) {
  const { availableFrom, availableUntil } = values;

  return z.object({
    title: requireText(shape.title),
    suburbId: shape.suburbId.unwrap(),
    rentWeekly: parseWholeNumber(shape.rentWeekly.unwrap()),
    bondAmount: parseWholeNumber(shape.bondAmount.unwrap()).refine(
      () => !exceedsBondCap(values, bondRules),
      createErrorOptions('bond_exceeds_cap', getBondCap(values, bondRules)),
    ),
    availableFrom: shape.availableFrom.unwrap(),
    availableUntil: z
      .unknown()
      .refine(
        () => !availableFrom || !availableUntil || availableUntil > availableFrom,
        createErrorOptions('available_until_too_early'),
      ),
    minimumStayWeeks: parseOptionalNumber(values.minimumStayWeeks, shape.minimumStayWeeks),
    description: requireText(shape.description),
    billsWeeklyEstimate: values.billsIncluded
      ? z.string()
      : parseOptionalNumber(values.billsWeeklyEstimate, shape.billsWeeklyEstimate),
    billsNote: z.string().trim().pipe(shape.billsNote.unwrap()),
    occupantCount: parseOptionalNumber(values.occupantCount, shape.occupantCount),
    houseRules: z.string().refine((text) => shape.houseRules.safeParse(splitLines(text)).success, {
      error: () => i18n.t('editor:inclusions.otherRulesLimit'),
    }),
    photos: shape.photos.unwrap().min(1, createErrorOptions('photo_required')),
    isVideoFilmedByHost: z
      .boolean()
      .refine(
        (isConfirmed) => isConfirmed || !values.videoKey,
        createErrorOptions('video_confirmation_required'),
      ),
    addressLine: requireText(shape.addressLine),
    location: zCoordinates,
  });
}
