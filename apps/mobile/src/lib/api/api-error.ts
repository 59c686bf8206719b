import { type ErrorCode, type ErrorDetails, errorStatus, i18n, Refusal, refusalText } from '@keystand/shared';

const phoneErrorCodes = ['no_connection', 'timeout', 'storage_full', 'photo_lost'] as const;
type PhoneErrorCode = (typeof phoneErrorCodes)[number];
export type ApiErrorCode = ErrorCode | PhoneErrorCode;

const isPhoneCode = (code: ApiErrorCode): code is PhoneErrorCode =>
  phoneErrorCodes.some((own) => own === code);

export const codeText = (code: ApiErrorCode, errors?: ErrorDetails): string =>
  isPhoneCode(code) ? i18n.t(`sync.error.${code}`) : refusalText({ code, errors }, i18n.t);

/** The server said no, could not be reached, or the phone could not store what it was about to send. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly errors?: ErrorDetails;

  constructor(code: ApiErrorCode, errors?: ErrorDetails, message = codeText(code, errors)) {
    super(message);
    this.code = code;
    this.errors = errors;
  }
}

export const hasCode = (error: unknown, ...codes: ApiErrorCode[]) =>
  error instanceof ApiError && codes.includes(error.code);

export const isUnreachable = (error: unknown) => hasCode(error, 'no_connection', 'timeout');

/** Sending the same thing again would get the same answer. Any other failure may pass by itself. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  if (isPhoneCode(error.code)) return error.code === 'photo_lost';
  const status = errorStatus[error.code];
  return !(status >= 500 || status === 429 || status === 401);
}

/** Any failure, in words for the user. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return error instanceof Refusal ? codeText(error.code) : i18n.t('sync.error.unexpected');
}
