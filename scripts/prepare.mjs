// npm runs this for `npm pack` and for an install from git, which need the builds, but also after
// a plain install in this folder, which does not.
import { relative } from 'node:path';
import { build } from './lib/build.mjs';
import { root } from './lib/steps.mjs';

const { npm_command: command, npm_config_local_prefix: project = '' } = process.env;
if (command === 'pack' || command === 'publish' || relative(project, root) !== '') await build();
