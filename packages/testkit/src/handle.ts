/** What factories need of a server, whether it runs in this process or in a child. */
export interface ServerHandle {
  url: string;
  now(): Date;
  /** Moves the server's clock, then does the work that has come due. */
  travelTo(instant: Date | string | number): Promise<void>;
  /** Resolves once all the background work that is due has been done. */
  drain(): Promise<void>;
  /** What `staff add --id` does. */
  makeStaff(memberId: string): Promise<void>;
  close(): Promise<void>;
}

export const testEnv = { PORT: '0', RATE_LIMITS: 'off', PASSWORD_COST: '4', LOG_LEVEL: 'error' };

/** For short-lived servers: optimising the embedded database's code costs more than it saves. */
export const QUICK_START = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];
