import type { ErrorCode, ErrorParameters, FieldError } from '@/api/generated';

/** The failures that the app detects itself, because no problem response arrived. */
export const CLIENT_ERROR_CODES = ['network_unreachable', 'request_timeout'] as const;

export type ApiErrorCode = ErrorCode | (typeof CLIENT_ERROR_CODES)[number];

type ApiErrorDetails = {
  code: ApiErrorCode;
  status?: number;
  detail?: string;
  parameters?: ErrorParameters;
  errors?: FieldError[];
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or 0 if there was no response. */
  readonly status: number;
  readonly parameters: ErrorParameters;
  readonly fieldErrors: FieldError[];

  constructor({ code, status = 0, detail, parameters = {}, errors = [] }: ApiErrorDetails) {
    super(detail ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.parameters = parameters;
    this.fieldErrors = errors;
  }
}

/** Returns true if `code` is the error's own code or the code of one of its field errors. */
export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === code || error.fieldErrors.some((fieldError) => fieldError.code === code);
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, 'network_unreachable');
}
