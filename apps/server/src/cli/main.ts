import { existsSync } from 'node:fs';
import { reportToOperator } from '../operator-error';
import { buildProgram } from './program';

if (existsSync('.env')) process.loadEnvFile();
await buildProgram(process.env, console.log).parseAsync().catch(reportToOperator);
