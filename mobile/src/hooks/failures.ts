import { type ErrorCode, errorReply, LIMITS, refusedCells } from '@scanner/domain';
import type { ParseKeys, TFunction } from 'i18next';

import { ApiError, isApiError, NetworkError } from '../services/api/errors';

const TEXTS: Partial<Record<string, ParseKeys>> = {
  code_invalid: 'maker.codeInvalid',
  mail_unavailable: 'maker.noMail',
  photo_invalid: 'unknown.photoFailed',
  photo_exists: 'contribute.photoExists',
  cells_invalid: 'editor.checkFields',
  submission_unknown: 'review.gone',
} satisfies Partial<Record<ErrorCode, ParseKeys>>;

/** Why a request that someone is waiting for has failed. */
export function describeFailure(error: unknown, t: TFunction): string {
  if (error instanceof NetworkError) return t('common.noConnection');
  if (!(error instanceof ApiError)) return t('common.failedHint');
  if (error.code === 'claim_too_large') return t('upload.tooManyForReview', { max: LIMITS.claimRows });
  if (error.status === 413)
    return t('upload.tooLarge', { megabytes: LIMITS.uploadBytes / 2 ** 20, rows: LIMITS.uploadRows });
  // Only the server can name the line or the brand at fault, and it does so in English.
  const detail = errorReply.safeParse(error.extra.body).data?.message;
  if (error.code === 'file_invalid') return `${t('upload.unreadable')}\n${detail}`;
  const text = TEXTS[error.code];
  if (text) return t(text);
  if (error.status === 429) return t('common.tooMany');
  return error.status < 500 && detail ? `${t('problem.turnedDown')}\n${detail}` : t('common.failedHint');
}

/** The fields of a product's form that the server could not read. */
export function refusedFields(error: unknown): string[] {
  return isApiError(error, 'cells_invalid')
    ? refusedCells.parse(error.extra.body).problems.map(({ field }) => field)
    : [];
}
