import { showMessage } from 'react-native-flash-message';

import { t } from '@/constants/i18n';
import { isNetworkError, isStorageFullError } from '@/lib/domain/errors';

const ERROR_TOAST_DURATION_MS = 5000;

export function showSuccessToast(message: string): void {
  showMessage({ message, type: 'success' });
}

export function showErrorToast(message: string): void {
  showMessage({ message, type: 'danger', duration: ERROR_TOAST_DURATION_MS });
}

/** The runner-facing text for an error that the screen has no state of its own for. */
export function describeError(error: unknown): string {
  if (isStorageFullError(error)) return t('common.errors.storageFull');
  return t(isNetworkError(error) ? 'common.errors.network' : 'common.errors.unexpected');
}

export function showFailureToast(error: unknown): void {
  showErrorToast(describeError(error));
}
