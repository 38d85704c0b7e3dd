import './lib/settings.mjs';
import { install } from './lib/install.mjs';
import { apiPort, launch, launchMetro, metroPort } from './lib/together.mjs';

await install();
console.log(`
Each of these reloads when you save:
  App      http://localhost:${metroPort}
  API      http://localhost:${apiPort}
`);
launch([
  '--watch',
  '--watch-preserve-output',
  '--import',
  'tsx',
  'apps/server/src/cli/main.ts',
  'serve',
]);
launchMetro();
