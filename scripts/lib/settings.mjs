import { existsSync } from 'node:fs';

// Importing this file applies .env, and keeps a line for each request off a person's terminal.
if (existsSync('.env')) process.loadEnvFile();
if (process.stdout.isTTY) process.env.LOG_LEVEL ||= 'warn';
