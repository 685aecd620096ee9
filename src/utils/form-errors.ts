import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorCodeMessage, getErrorMessage } from '@/i18n/error-message';
import { ApiError } from '@/utils/api-error';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/**
 * Shows a failed request's errors on a form: each field error on the field of the same name, and
 * any other failure in `formState.errors.root.server`.
 */
export function applyFieldErrors<Values extends FieldValues>(error: unknown, form: Form<Values>) {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  if (fieldErrors.length === 0) {
    form.setError('root.server', { type: 'server', message: getErrorMessage(error) });
  }

  const values = form.getValues();
  for (const { field, code, parameters } of fieldErrors) {
    const name = field in values ? (field as Path<Values>) : 'root.server';
    form.setError(name, { type: code, message: getErrorCodeMessage(code, parameters) });
  }
}
