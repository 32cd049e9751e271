import type { AuthService } from './auth';
import type { Billing } from './billing';
import type { CadenceService } from './cadence';
import type { Clock } from './clock';
import type { ConnectivityService } from './connectivity';
import type { CueService } from './cues';
import type { DatabaseService } from './database';
import type { DateTimePickerComponent } from './date-time-picker';
import type { FileSharingService } from './file-sharing';
import type { FunctionsService } from './functions';
import type { HealthService } from './health';
import type { KeyValueStorage } from './key-value-storage';
import type { LifecycleService } from './lifecycle';
import type { LocationService } from './location';
import type { NotificationService } from './notifications';
import type { RouteMapComponent } from './route-map';
import type { SocialSignInService } from './social-sign-in';

/** Everything outside the app. An entry point builds it and passes it to `startApp`. */
export interface Services {
  auth: AuthService;
  billing: Billing;
  cadence: CadenceService;
  clock: Clock;
  connectivity: ConnectivityService;
  cues: CueService;
  database: DatabaseService;
  fileSharing: FileSharingService;
  functions: FunctionsService;
  health: HealthService;
  keyValueStorage: KeyValueStorage;
  lifecycle: LifecycleService;
  location: LocationService;
  notifications: NotificationService;
  socialSignIn: SocialSignInService;
  DateTimePicker: DateTimePickerComponent;
  /** Null where no map is available; routes are then drawn as SVG. */
  RouteMap: RouteMapComponent | null;
}

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before setServices.');
  return currentServices;
}
