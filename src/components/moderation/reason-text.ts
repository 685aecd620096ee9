import type { IdRejectionReason, ModerationReason } from '@/api/generated';
import { zIdRejectionReason } from '@/api/generated/zod.gen';
import { i18n } from '@/i18n/i18n';

function isIdRejectionReason(reason: ModerationReason): reason is IdRejectionReason {
  return zIdRejectionReason.safeParse(reason).success;
}

/** Returns the sentence that the member reads for `reason`. */
export function getReasonText(reason: ModerationReason): string {
  return isIdRejectionReason(reason)
    ? i18n.t(`verification:rejectionReasons.${reason}`)
    : i18n.t(`moderation:reasons.${reason}`);
}
