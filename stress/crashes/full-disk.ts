import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, rmdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createMember, ok } from '@sdt/testkit';
import type { Run, Scenario } from '../scenario';
import { ownServer } from '../support/rig';
import { startTraffic } from './traffic';

const execute = promisify(execFile);

async function smallDisk(run: Run): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'sdt-disk-'));
  run.defer(() => rmdir(folder));
  await execute('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', folder]).catch((cause) => {
    throw new Error('This mounts a small filesystem, which takes root on Linux.', { cause });
  });
  run.defer(() => execute('umount', [folder]));
  return folder;
}

const fillToTheLastByte = (file: string) =>
  assert.rejects(
    pipeline(createReadStream('/dev/zero', { highWaterMark: 2 ** 26 }), createWriteStream(file)),
    { code: 'ENOSPC' },
  );

/** Something else fills the embedded database's disk while members write, and then goes away. */
export const fullDisk: Scenario = async (run) => {
  const rounds = run.size({ quick: 2, long: 20 });
  const disk = await smallDisk(run);
  const storage = { env: { DATA_DIR: join(disk, 'data') }, remove: async () => undefined };
  const start = () => ownServer(run, storage, { env: { LOG_LEVEL: 'silent' } });
  let current = start();
  const reader = await createMember(await current);
  const traffic = startTraffic(run, { server: () => current, excused: /"status":503|"code":503/ });

  const ballast = join(disk, 'ballast');
  for (let round = 0; round < rounds; round++) {
    await traffic.flow(40);
    await fillToTheLastByte(ballast);
    const saving = await reader.api.updateMe({ body: { bio: 'Sample' } });
    assert.match(saving.isErr() ? saving.error.message : 'It was saved.', /storage|disk|space/i);
    await ok(reader.api.getMe());
    await rm(ballast);
  }
  await traffic.flow(40);
  await traffic.audit();

  // What was read back may have come from memory, so it is read again after a crash.
  current = (await current).kill().then(start);
  return `filled ${rounds} times, and reads went on; ${await traffic.audit()}`;
};
