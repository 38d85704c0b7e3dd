// Builds the web app into dist/web, with a service worker that lets it open offline.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { appDir, expo } from './expo.mjs';

const FIRST_LOAD_BUDGET_KB = 600;
const out = join(appDir, 'dist/web');

expo(['export', '--platform', 'web', '--output-dir', out], {
  env: { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' },
});

await generateSW({
  swDest: join(out, 'sw.js'),
  globDirectory: out,
  globPatterns: ['**/*'],
  // Fonts are exported under their node_modules path, which Workbox skips by default.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: '/index.html',
  // Only the app's own screens. Every other address is the server's to answer.
  navigateFallbackDenylist: [
    /^\/(v1|console|app|t|plan|photos|legal|account|healthz|metrics|__)([/?]|$)/,
    /^[^?]*\./,
  ],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});

const scripts = readFileSync(join(out, 'index.html'), 'utf8').matchAll(/<script src="([^"]+)"/g);
const bytes = [...scripts].map(([, path]) => gzipSync(readFileSync(join(out, path))).length);
const kilobytes = Math.round(bytes.reduce((sum, size) => sum + size) / 1000);
console.log(`First load: ${kilobytes} KB of gzipped JavaScript (budget ${FIRST_LOAD_BUDGET_KB}).`);
if (process.argv.includes('--check') && kilobytes > FIRST_LOAD_BUDGET_KB) process.exitCode = 1;
