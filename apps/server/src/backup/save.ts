import { createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { syncPath } from '../db/embedded/durability';
import { OperatorError } from '../operator-error';
import { runOperation } from '../operations/run';
import type { Env } from '../settings/read';
import { readHeader, verify } from './format';

async function refuseOtherFile(file: string): Promise<void> {
  const existing = await stat(file).catch(() => null);
  if (!existing || (existing.isFile() && existing.size === 0)) return;
  await readHeader(file).catch(() => {
    throw new OperatorError(`${file} exists and is not a backup. Choose another name.`);
  });
}

/** The file appears, or replaces an older backup, only once it has been read back whole. */
export async function saveBackup(env: Env, file: string) {
  await refuseOtherFile(file);
  const partial = `${file}.${process.pid}.partial`;
  try {
    await runOperation(env, { name: 'backup' }, (lines) =>
      pipeline(
        lines,
        createGzip({ level: 1 }),
        createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true }),
      ),
    );
    const backup = await verify(partial);
    await rename(partial, file);
    await syncPath(dirname(file), true);
    return backup;
  } catch (error) {
    await rm(partial, { force: true }).catch(() => undefined);
    if (error instanceof OperatorError) throw error;
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Could not write ${file} (${code ?? message}).`);
  }
}
