import { execFile } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startServer } from '@sdt/server';
import { spawnCli } from './cli';
import { createStorage } from './database';
import { testEnv } from './handle';
import { fillWithSamples } from './samples';

/** Stores what this version writes, for later versions to prove that they still read it. */
export async function recordFormat(folder: string): Promise<void> {
  await mkdir(folder);
  const storage = await createStorage(null);
  try {
    const server = await startServer({ env: { ...testEnv, ...storage.env } });
    try {
      const samples = await fillWithSamples({ url: server.url, now: () => new Date() });
      await writeFile(join(folder, 'samples.json'), `${JSON.stringify(samples, null, 2)}\n`);
      const { code, stderr } = await spawnCli(['backup', join(folder, 'backup')], storage.env)
        .ended;
      if (code !== 0) throw new Error(stderr);
    } finally {
      await server.close();
    }
    const archive = join(folder, 'data.tar.gz');
    await promisify(execFile)('tar', ['-czf', archive, '-C', storage.env.DATA_DIR, '.']);
  } catch (error) {
    await rm(folder, { recursive: true });
    throw error;
  } finally {
    await storage.remove();
  }
}
