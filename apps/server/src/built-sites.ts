import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ lie at the same depth, so one path serves both.
const built = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const builtSites = { app: built('mobile/dist/web'), console: built('console/dist') };
