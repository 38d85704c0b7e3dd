// Every test that needs only Node: the server's and the packages', then each app's.
import { spawnSync } from 'node:child_process';
import { setup } from '@sdt/testkit/template';
import { serverBundle } from '../stress/support/bundle.ts';
import { npm } from './lib/steps.mjs';

const removeTemplate = await setup();
process.env.TEST_SERVER_BUNDLE = await serverBundle();
for (const [command, ...args] of [
  npm('run', 'test:api'),
  npm('test', '--workspaces', '--if-present'),
]) {
  if (spawnSync(command, args, { stdio: 'inherit' }).status !== 0) process.exitCode = 1;
}
await removeTemplate?.();
