// Runs the sign-in suite against Firebase's Auth emulator as well as the embedded sign-in.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { install } from './lib/install.mjs';
import { ifStale, npm, quietly, root } from './lib/steps.mjs';

// At over 200 MB, it is kept out of the project's dependencies.
const TOOLS = 'firebase-tools@15.38.1';
const output = '.cache/firebase-tools';
const folder = join(root, output);

await install();
await ifStale({
  label: 'Installing Firebase’s Auth emulator',
  inputs: ['scripts/conformance.mjs'],
  output,
  make: () => quietly(npm('install', '--prefix', folder, '--ignore-scripts', '--no-audit', TOOLS)),
});

const [command, ...args] = npm('run', 'test:api', '--', 'sign-in/conformance');
const env = { ...process.env, FIREBASE_TOOLS_DIR: folder };
process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
