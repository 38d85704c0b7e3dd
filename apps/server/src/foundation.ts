import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Db } from './db/schema';
import type { Settings } from './settings';
import type { Env } from './settings/read';

/** What every service is built on. */
export interface Foundation {
  env: Env;
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Db;
  /** Where links that we send or share start. With PORT=0 it is known once the server listens. */
  origins: { public: string; local: string };
}
