import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../ports';

const BUCKET = 'photos-under-test';
const START_WITHIN_MS = 90_000;

/**
 * A real S3 server, on loopback only: SeaweedFS's `weed`, from the PATH or `WEED_BIN`.
 * Start a server with its `env`.
 */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'sdt-s3-'));
  const [accessKey, secretKey] = ['tests', randomUUID()];
  const config = join(folder, 's3.json');
  const identity = { name: 'tests', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(config, JSON.stringify({ identities: [identity] }));

  const flags: Record<string, string | number> = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': 'false',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 16,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: 'true',
    's3.config': config,
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  const weed = spawn(
    process.env.WEED_BIN ?? 'weed',
    ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)],
    { cwd: folder, stdio: 'ignore' },
  );
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');
  async function close(): Promise<void> {
    weed.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  const deadline = AbortSignal.timeout(START_WITHIN_MS);
  const put = (path: string, body?: string) =>
    client
      .fetch(`${endpoint}/${path}`, { method: 'PUT', body, signal: deadline })
      .catch(() => null);
  // A new server takes one object, then holds the next for 15 seconds while it adds volumes.
  for (;;) {
    await put(BUCKET);
    const first = await put(`${BUCKET}/first`, 'first');
    await sleep(250);
    if (first?.ok && (await put(`${BUCKET}/second`, 'second'))?.ok) break;
    if (deadline.aborted || weed.exitCode !== null) {
      await close();
      throw new Error('SeaweedFS did not start.');
    }
  }

  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    close,
  };
}
