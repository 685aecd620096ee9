import type { z } from 'zod';

import type { HostListing, ListingContent } from '@/api/generated';
import { zListingContent } from '@/api/generated/zod.gen';
import type { ListingFormValues } from '@/types/listing-form';
import { parseAmount } from '@/utils/money';

export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function toListingFormValues({
  content,
  suburb,
}: Pick<HostListing, 'content' | 'suburb'>): ListingFormValues {
  return {
    title: content.title ?? '',
    suburbId: content.suburbId ?? null,
    suburb: suburb ?? null,
    roomType: content.roomType ?? 'private',
    rentWeekly: String(content.rentWeekly ?? ''),
    bondAmount: String(content.bondAmount ?? ''),
    availableFrom: content.availableFrom ?? null,
    availableUntil: content.availableUntil ?? null,
    minimumStayWeeks: String(content.minimumStayWeeks ?? ''),
    description: content.description ?? '',
    furnished: content.furnished ?? false,
    billsIncluded: content.billsIncluded ?? false,
    billsWeeklyEstimate: String(content.billsWeeklyEstimate ?? ''),
    billsNote: content.billsNote ?? '',
    amenities: content.amenities ?? [],
    occupantCount: String(content.occupantCount ?? ''),
    householdGender: content.householdGender ?? 'mixed',
    isHostResident: content.isHostResident ?? false,
    houseRulePresets: content.houseRulePresets ?? [],
    houseRules: (content.houseRules ?? []).join('\n'),
    photos: content.photos ?? [],
    videoKey: content.videoKey ?? null,
    isVideoFilmedByHost: content.isVideoFilmedByHost ?? false,
    addressLine: content.addressLine ?? '',
    location: content.location ?? null,
  };
}

function parseOrOmit<Value>(schema: z.ZodType<Value>, value: unknown): Value | undefined {
  return schema.safeParse(value).data;
}

/** Omits each value that the API would refuse, so that one invalid field cannot block a draft's save. */
export function toListingContent(values: ListingFormValues): ListingContent {
  const { shape } = zListingContent;

  return {
    title: parseOrOmit(shape.title, values.title.trim()),
    suburbId: values.suburbId ?? undefined,
    roomType: values.roomType,
    rentWeekly: parseOrOmit(shape.rentWeekly, parseAmount(values.rentWeekly)),
    bondAmount: parseOrOmit(shape.bondAmount, parseAmount(values.bondAmount)),
    availableFrom: values.availableFrom ?? undefined,
    availableUntil: values.availableUntil ?? undefined,
    minimumStayWeeks: parseOrOmit(shape.minimumStayWeeks, parseAmount(values.minimumStayWeeks)),
    description: parseOrOmit(shape.description, values.description.trim()),
    furnished: values.furnished,
    billsIncluded: values.billsIncluded,
    billsWeeklyEstimate: parseOrOmit(
      shape.billsWeeklyEstimate,
      parseAmount(values.billsWeeklyEstimate),
    ),
    billsNote: parseOrOmit(shape.billsNote, values.billsNote.trim()),
    amenities: values.amenities,
    occupantCount: parseOrOmit(shape.occupantCount, parseAmount(values.occupantCount)),
    householdGender: values.householdGender,
    isHostResident: values.isHostResident,
    houseRulePresets: values.houseRulePresets,
    houseRules: parseOrOmit(shape.houseRules, splitLines(values.houseRules)),
    photos: values.photos,
    videoKey: values.videoKey ?? undefined,
    isVideoFilmedByHost: values.isVideoFilmedByHost,
    addressLine: parseOrOmit(shape.addressLine, values.addressLine.trim()),
    location: values.location ?? undefined,
  };
}
