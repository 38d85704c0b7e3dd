import { setStaff, startServer, type Context, type ServerOptions } from '@sdt/server';
import { TestClock } from './clock';
import { createStorage } from './database';
import { testEnv, type ServerHandle } from './handle';

export interface TestServer extends ServerHandle {
  context: Context;
  clock: TestClock;
}

interface Options extends Pick<ServerOptions, 'logTo' | 'extraFeatures'> {
  env?: Record<string, string>;
  /** Where the clock starts. */
  at?: string;
}

/** The real server, in this process, on a free port and empty storage. */
export async function bootServer({ env, at, ...rest }: Options = {}): Promise<TestServer> {
  const storage = await createStorage();
  const clock = new TestClock();
  if (at) clock.set(at);
  const server = await startServer({ env: { ...testEnv, ...storage.env, ...env }, clock, ...rest });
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
