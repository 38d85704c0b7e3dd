// Run once for each release: stores a data folder and a backup for the upgrade test.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { recordFormat } from '@sdt/testkit/formats';
import { manifest, root } from './lib/steps.mjs';

const released = join(root, 'apps/server/test/operations/released');
mkdirSync(released, { recursive: true });
await recordFormat(join(released, manifest.version));
console.log(`Recorded ${join(released, manifest.version)}. Commit it.`);
