// Builds the web app into dist/web, with a service worker that lets it open offline.
// With --check it also holds the first load to its budget.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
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

if (process.argv.includes('--check')) {
  const page = readFileSync(join(out, 'index.html'), 'utf8');
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => join(out, path));
  const [brotli, gzip] = [brotliCompressSync, gzipSync].map((compress) =>
    Math.round(scripts.reduce((sum, file) => sum + compress(readFileSync(file)).length, 0) / 1000),
  );
  console.log(`First load of JavaScript: ${brotli} KB with Brotli, ${gzip} KB with gzip.`);
  // Brotli is what the server sends to any current browser over HTTPS.
  assert.ok(brotli <= FIRST_LOAD_BUDGET_KB, `The budget is ${FIRST_LOAD_BUDGET_KB} KB.`);
}
