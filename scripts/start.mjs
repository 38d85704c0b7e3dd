import './lib/settings.mjs';
import { build } from './lib/build.mjs';

await build();
process.argv.splice(2, 0, 'serve');
await import(new URL('../apps/server/dist/cli.js', import.meta.url));
