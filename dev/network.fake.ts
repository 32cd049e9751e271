import { REQUEST_SETTINGS_HEADER, type RequestSettings } from './request-settings';
import { useDevSettings } from './settings';

/**
 * Wraps the global `fetch`, which the Firebase SDK uses. Requests to the emulators fail like a
 * lost connection while the `isOffline` switch is on, and function calls carry the switches that
 * the dev back end needs.
 */
export function installFakeNetwork(origins: { auth: string; functions: string }): void {
  const systemFetch = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const url = typeof input === 'string' ? input : '';
    const isFunctionCall = url.startsWith(origins.functions);
    const { isOffline, clockOffsetMs, modelBehavior } = useDevSettings.getState();
    if (isOffline && (isFunctionCall || url.startsWith(origins.auth))) {
      throw new TypeError('Network request failed');
    }
    if (!isFunctionCall) return systemFetch(input, init);
    const settings: RequestSettings = { clockOffsetMs, modelBehavior };
    const headers = new Headers(init?.headers);
    headers.set(REQUEST_SETTINGS_HEADER, JSON.stringify(settings));
    return systemFetch(input, { ...init, headers });
  };
}
