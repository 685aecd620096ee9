import { z } from 'zod';

import type { RoommateProfile, Suburb, User } from '@/api/generated';
import {
  zGender,
  zRoommateProfileContent,
  zUserUpdate,
  zWeeklyBudget,
} from '@/api/generated/zod.gen';
import { getErrorCodeMessage } from '@/i18n/error-message';
import { i18n } from '@/i18n/i18n';
import { parseWholeNumber } from '@/utils/whole-number-schema';

const { shape } = zRoommateProfileContent;
const requiredError = { error: () => getErrorCodeMessage('field_required') };

export const profileFormSchema = z.object({
  budgetWeeklyMax: parseWholeNumber(zWeeklyBudget),
  suburbs: z
    .array(z.custom<Suburb>())
    .min(1, { error: () => i18n.t('roommates:editor.suburbRequired') }),
  languages: z
    .array(shape.languages.element)
    .min(1, { error: () => i18n.t('roommates:editor.languageRequired') }),
  lifestyle: shape.lifestyle,
  moveIn: z.string().min(1, requiredError),
  visible: shape.visible,
  bio: zUserUpdate.shape.bio.unwrap(),
  gender: zGender,
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

/** A new profile starts visible, unless the user cannot publish it yet. */
export function getProfileFormValues(
  user: User,
  profile: RoommateProfile | null,
): ProfileFormValues {
  return {
    budgetWeeklyMax: profile ? String(profile.budgetWeeklyMax) : '',
    suburbs: profile?.suburbs ?? [],
    languages: profile?.languages ?? [user.language],
    lifestyle: profile?.lifestyle ?? [],
    moveIn: profile?.moveIn ?? '',
    visible: user.idStatus === 'verified' && (profile?.visible ?? true),
    bio: user.bio,
    gender: user.gender,
  };
}
