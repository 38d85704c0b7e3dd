import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root } from './steps.mjs';

/** A file of a package, wherever npm put it for this workspace. */
export function programOf(workspace, name, file) {
  const manifest = createRequire(join(root, workspace, 'package.json')).resolve(
    `${name}/package.json`,
  );
  return join(manifest, '..', file);
}

const children = new Set();
function stopAll() {
  for (const child of children) child.kill();
  children.clear();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);

/** Starts a Node program that lives as long as the others do: when one ends, all end. */
export function launch(args, { cwd = '.', env } = {}) {
  const child = spawn(process.execPath, args, {
    cwd: join(root, cwd),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  children.add(child);
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}

export const apiPort = process.env.PORT || '3000';
export const metroPort = process.env.METRO_PORT || '8081';

/** Metro, without letting Expo's command line call out. */
export function launchMetro(env) {
  const expo = programOf('apps/mobile', 'expo', 'bin/cli');
  launch([expo, 'start', '--go', '--port', metroPort], {
    cwd: 'apps/mobile',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      PORT: apiPort,
      ...env,
    },
  });
}
