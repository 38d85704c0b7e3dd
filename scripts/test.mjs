// Every test that needs only Node: the server's and the packages', then each app's.
import { spawnSync } from 'node:child_process';
import { setup } from '@sdt/testkit/template';
import { npm } from './lib/steps.mjs';

const removeTemplate = await setup();
for (const [command, ...args] of [
  npm('run', 'test:api'),
  npm('test', '--workspaces', '--if-present'),
]) {
  if (spawnSync(command, args, { stdio: 'inherit' }).status !== 0) process.exitCode = 1;
}
await removeTemplate?.();
