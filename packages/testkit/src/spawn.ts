import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { ChildCommand } from './child';
import { TestClock } from './clock';
import { createStorage, type TestStorage } from './database';
import { testEnv, type ServerHandle } from './handle';

export interface SpawnedServer extends ServerHandle {
  pid: number;
  storage: TestStorage;
  /** SIGKILL. The storage stays, for another server to open. */
  kill(): Promise<void>;
}

interface Options {
  env?: Record<string, string>;
  at?: string;
  /** To share or reopen. Whoever made it removes it. */
  storage?: TestStorage;
  /** The clock stands still wherever `travelTo` puts it. */
  frozen?: boolean;
  /** `child.ts` already bundled, which starts several times faster. */
  bundle?: string;
  nodeFlags?: string[];
}

// Jest loads this file as CommonJS, where `import.meta` does not exist.
const entry = () =>
  createRequire(join(process.cwd(), 'package.json')).resolve('@sdt/testkit/child');

/** The real server in a child process: for component tests, replicas and crashes. */
export async function spawnServer(options: Options = {}): Promise<SpawnedServer> {
  const storage = options.storage ?? (await createStorage());
  const clock = new TestClock();
  const move = options.frozen ? 'freeze' : 'set';
  if (options.at) clock.set(options.at);
  const child = fork(options.bundle ?? entry(), {
    execArgv: [...(options.nodeFlags ?? []), ...(options.bundle ? [] : ['--import', 'tsx'])],
    env: {
      PATH: process.env.PATH,
      TEST_CLOCK_OFFSET: String(clock.offset),
      TEST_CLOCK_MOVE: move,
      ...testEnv,
      ...storage.env,
      ...options.env,
    },
  });
  const exited = once(child, 'exit');

  const hear = <Reply extends object>(wanted: (reply: Reply) => boolean) =>
    new Promise<Reply>((resolve, reject) => {
      const listen = (reply: Reply) => {
        if (!wanted(reply)) return;
        child.off('message', listen);
        resolve(reply);
      };
      child.on('message', listen);
      void exited.then(() => reject(new Error('The server stopped.')));
    });

  let lastId = 0;
  async function drainAfter(command: Omit<ChildCommand, 'id'>): Promise<void> {
    const id = ++lastId;
    // If the child has gone, `hear` says so.
    child.send({ id, ...command } satisfies ChildCommand, () => undefined);
    await hear<ChildCommand>((reply) => reply.id === id);
  }

  const { url } = await hear<{ url: string }>((reply) => 'url' in reply);
  return {
    url,
    storage,
    pid: child.pid as number,
    now: () => clock.now(),
    drain: () => drainAfter({}),
    makeStaff: (makeStaff) => drainAfter({ makeStaff }),
    travelTo(instant) {
      clock[move](instant);
      return drainAfter({ travelTo: clock.now().getTime() });
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
    async close() {
      if (child.connected) child.disconnect();
      await exited;
      if (!options.storage) await storage.remove();
    },
  };
}
