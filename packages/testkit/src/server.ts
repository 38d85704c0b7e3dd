import { setStaff, startServer, type Context } from '@sdt/server';
import { TestClock } from './clock';
import { createStorage } from './database';
import { testEnv, type ServerHandle } from './handle';

export interface TestServer extends ServerHandle {
  context: Context;
  clock: TestClock;
}

interface Options {
  env?: Record<string, string>;
  /** Where the clock starts. */
  at?: string;
  logTo?: { write(line: string): void };
}

/** The real server, in this process, on a free port and empty storage. */
export async function bootServer({ env, at, logTo }: Options = {}): Promise<TestServer> {
  const storage = await createStorage();
  const clock = new TestClock();
  if (at) clock.set(at);
  const server = await startServer({ env: { ...testEnv, ...storage.env, ...env }, clock, logTo });
  return {
    ...server,
    clock,
    now: () => clock.now(),
    travelTo(instant) {
      clock.set(instant);
      return server.drain();
    },
    async makeStaff(id) {
      await setStaff(server.context, { id }, true);
    },
    async close() {
      await server.close();
      await storage.remove();
    },
  };
}
