import type { Api } from './api';
import type { Clock } from './clock';
import type { Entitlements } from './entitlements';
import type { Files } from './files';
import type { HealthSource } from './healthSource';
import type { KeyValueStorage } from './keyValueStorage';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Printer } from './printer';
import type { SqlConnection } from './sql';
import type { Widget } from './widget';

/** Everything that the app needs from outside itself. */
export interface Ports {
  clock: Clock;
  newId(): string;
  connectSql(): Promise<SqlConnection>;
  storage: KeyValueStorage;
  health: HealthSource;
  entitlements: Entitlements;
  notifications: Notifications;
  widget: Widget;
  files: Files;
  printer: Printer;
  photos: Photos;
  network: Network;
  api: Api;
}
