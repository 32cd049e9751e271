import { type default as FlashMessage, showMessage } from 'react-native-flash-message';

import { t } from '@/constants/i18n';
import { isNetworkError, isStorageFullError } from '@/lib/domain/errors';

const ERROR_TOAST_DURATION_MS = 5000;

const sheetHosts = new Set<FlashMessage>();

/** A sheet covers the app's toast host, so it registers its own. Returns the unregistration. */
export function registerSheetHost(host: FlashMessage): () => void {
  sheetHosts.add(host);
  return () => sheetHosts.delete(host);
}

export function showSuccessToast(message: string): void {
  showMessage({ message, type: 'success' });
}

export function showErrorToast(message: string): void {
  const options = { message, type: 'danger', duration: ERROR_TOAST_DURATION_MS } as const;
  showMessage(options);
  for (const host of sheetHosts) host.showMessage(options);
}

/** The runner-facing text for an error that the screen has no state of its own for. */
export function describeError(error: unknown): string {
  if (isStorageFullError(error)) return t('common.errors.storageFull');
  return t(isNetworkError(error) ? 'common.errors.network' : 'common.errors.unexpected');
}

export function showFailureToast(error: unknown): void {
  showErrorToast(describeError(error));
}
