import type { ServerConfig } from './config';
import type { Database } from './database/connection';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { send(mail: Mail): Promise<void> };

export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

/** Everything that an entry point hands to buildServer. */
export type Dependencies = {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  config: ServerConfig;
};
