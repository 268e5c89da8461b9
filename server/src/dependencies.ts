import type { ServerConfig } from './config';
import type { Database } from './database/connection';
import type { Notifier } from './modules/notifications/notifier';
import type { WebAssets } from './web/assets';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { send(mail: Mail): Promise<void> };

export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

/** Everything that an entry point hands to buildServer. */
export type Dependencies = {
  database: Database;
  mailer: Mailer;
  /** null when the server has no notification service. */
  notifier: Notifier | null;
  clock: Clock;
  config: ServerConfig;
  /** The module that the file worker loads: fileTasks as JavaScript. */
  fileTasksUrl: URL;
  /** Called once, when the first customer page is requested. */
  loadWebAssets: () => Promise<WebAssets>;
};
