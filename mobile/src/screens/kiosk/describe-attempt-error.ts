import { hasErrorCode } from '@/api/request-error';
import { describeError } from '@/i18n/describe-error';

/** The server answers `INVALID_PIN` to a wrong PIN, code or badge alike, so the caller supplies that message. */
export function describeAttemptError(error: Error | null, mismatchMessage: string): string | undefined {
  if (!error) return undefined;
  return hasErrorCode(error, 'INVALID_PIN') ? mismatchMessage : describeError(error);
}
