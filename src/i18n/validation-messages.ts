import { z } from 'zod';

import { getErrorCodeMessage } from '@/i18n/error-message';

function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return getErrorCodeMessage('field_required');
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return getErrorCodeMessage('field_required');
    const code = issue.origin === 'string' ? 'field_too_short' : 'field_too_small';
    return getErrorCodeMessage(code, { minimum: issue.minimum });
  }
  if (issue.code === 'too_big') {
    const parameters = { maximum: issue.maximum };
    if (issue.origin === 'array') return getErrorCodeMessage('field_too_many', parameters);
    const code = issue.origin === 'string' ? 'field_too_long' : 'field_too_large';
    return getErrorCodeMessage(code, parameters);
  }
  return getErrorCodeMessage('field_invalid');
}

// A zod issue without a message of its own reads like the server's error for the same rule.
z.config({ customError: getIssueMessage });
