import { fail, ifStale, manifest, npm, quietly } from './steps.mjs';

export async function install() {
  const needed = manifest.engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(needed, 'en', { numeric: true }) < 0) {
    fail(`Social Dining Table needs Node ${needed} or later, and this is ${process.version}.`);
  }
  // The last flags undo what the npm command that runs this script may hand down.
  const flags =
    '--no-save --ignore-scripts --no-audit --no-fund --include=dev --no-dry-run --no-global';
  await ifStale({
    label: 'Installing packages',
    inputs: ['package-lock.json'],
    output: 'node_modules',
    make: () => quietly(npm('install', ...flags.split(' '))),
  });
}
