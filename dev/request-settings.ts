import type { DevSettings } from './settings';

/** The dev app sends these switches with each function call, so the dev back end keeps no state. */
export type RequestSettings = Pick<DevSettings, 'clockOffsetMs' | 'modelBehavior'>;

export const REQUEST_SETTINGS_HEADER = 'x-dev-settings';

export const DEFAULT_REQUEST_SETTINGS: RequestSettings = {
  clockOffsetMs: 0,
  modelBehavior: 'normal',
};
