import './lib/settings.mjs';
import { install } from './lib/install.mjs';
import { apiPort, launch, launchMetro, metroPort, programOf } from './lib/together.mjs';

await install();
console.log(`
Each of these reloads when you save:
  App      http://localhost:${metroPort}
  Console  http://localhost:${process.env.CONSOLE_PORT || 5173}/console/
  API      http://localhost:${apiPort}
`);
const tsx = programOf('.', 'tsx', 'dist/cli.mjs');
launch([tsx, 'watch', '--clear-screen=false', 'apps/server/src/cli/main.ts', 'serve']);
launch([programOf('apps/console', 'vite', 'bin/vite.js'), '--strictPort', '--clearScreen=false'], {
  cwd: 'apps/console',
});
launchMetro();
