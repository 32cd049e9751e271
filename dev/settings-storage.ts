import { type DevSettings, useDevSettings } from './settings';

export const DEV_SETTINGS_KEY = 'dev-settings';

let isLoading = false;

export function loadDevSettings(): void {
  const json = localStorage.getItem(DEV_SETTINGS_KEY) ?? '{}';
  // Writing the loaded values back could overwrite a newer change from another document.
  isLoading = true;
  useDevSettings.setState(JSON.parse(json) as Partial<DevSettings>);
  isLoading = false;
}

/** Keeps the switches across reloads. The storage is synchronous, so they apply from the start. */
export function persistDevSettings(): void {
  loadDevSettings();
  useDevSettings.subscribe((settings) => {
    if (!isLoading) localStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(settings));
  });
}
