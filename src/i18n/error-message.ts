import type { ErrorParameters } from '@/api/generated';
import { i18n } from '@/i18n/i18n';
import { ApiError } from '@/utils/api-error';
import { formatDuration } from '@/utils/dates';

const FALLBACK_CODE = 'internal_error';

/**
 * Returns the message for an error code; a code from a newer server gets the general message.
 * `retryAfterSeconds` is also available to the message as `{{retryAfter}}`, such as "5 minutes".
 */
export function getErrorCodeMessage(code: string, parameters: ErrorParameters = {}): string {
  const { retryAfterSeconds } = parameters;
  const retryAfter = formatDuration(typeof retryAfterSeconds === 'number' ? retryAfterSeconds : 60);
  return i18n.t([code, FALLBACK_CODE], { ns: 'errors', replace: { ...parameters, retryAfter } });
}

/** Returns the message for any thrown value. A field error is more specific than its problem. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return getErrorCodeMessage(FALLBACK_CODE);

  const [fieldError] = error.fieldErrors;
  const cause = error.code === 'validation_failed' && fieldError ? fieldError : error;
  return getErrorCodeMessage(cause.code, cause.parameters);
}

/** Returns undefined unless the mutation's last attempt failed. */
export function getMutationErrorMessage({ error }: { error: unknown }): string | undefined {
  return error ? getErrorMessage(error) : undefined;
}
