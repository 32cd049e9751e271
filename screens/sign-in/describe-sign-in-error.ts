import { t } from '@/constants/i18n';
import { hasErrorCode, isNetworkError, isStorageFullError } from '@/lib/domain/errors';

export function describeSignInError(error: unknown): string {
  if (isNetworkError(error)) return t('account.errors.network');
  if (isStorageFullError(error)) return t('common.errors.storageFull');
  if (hasErrorCode(error, 'resource-exhausted')) return t('account.errors.tooManyCodes');
  if (hasErrorCode(error, 'unavailable')) return t('account.errors.emailNotSent');
  if (hasErrorCode(error, 'already-exists')) return t('account.errors.useEmailCode');
  return t('account.errors.refused');
}
