// The server's tests, with the races, on a PostgreSQL that lasts as long as they do.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '@sdt/testkit/postgres';
import { npm } from './lib/steps.mjs';

const postgres = await startPostgres({ settings: { fsync: 'off' } });
const [command, ...args] = npm('run', 'test:api', '--', ...process.argv.slice(2));
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const tests = spawn(command, args, { stdio: 'inherit', env });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill(signal));
const [code] = await once(tests, 'exit');
await postgres.remove();
process.exitCode = code ?? 1;
