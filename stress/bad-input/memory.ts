import { readFile } from 'node:fs/promises';
import type { Run } from '../scenario';
import { ownServer, ownStorage } from '../support/rig';

/** A server that dies if its heap passes the cap, with the allocator set as in the Docker image. */
export const cappedServer = async (run: Run, postgresUrl: string | null) =>
  ownServer(run, await ownStorage(run, postgresUrl), {
    env: {
      NODE_OPTIONS: '--max-old-space-size=160',
      MALLOC_ARENA_MAX: '2',
      MALLOC_MMAP_THRESHOLD_: '131072',
    },
  });

/** The most that a process has held at once, on Linux. */
export async function peakMegabytes({ pid }: { pid: number }): Promise<number> {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
}
