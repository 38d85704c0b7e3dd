// Runs the sign-in suite against Firebase's Auth emulator as well as the embedded sign-in.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const VERSION = '15.38.1';
const folder = resolve('.cache', `firebase-tools-${VERSION}`);

function npm(args, env) {
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

// At over 200 MB it is no dependency of the project. npm writes this file last.
if (!existsSync(join(folder, 'package-lock.json'))) {
  const quietly = ['--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'];
  npm(['install', '--prefix', folder, ...quietly, `firebase-tools@${VERSION}`]);
}
npm(['exec', '--no', '--', 'vitest', 'run', 'apps/server/test/sign-in/conformance'], {
  FIREBASE_TOOLS_DIR: folder,
});
