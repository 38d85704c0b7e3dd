import type { AddressInfo } from 'node:net';
import { pino, type DestinationStream } from 'pino';
import { startBackground } from './background/runner';
import { systemClock, type Clock } from './clock';
import { openContext, type Context } from './context';
import { openDatabase } from './db/open';
import { features } from './features';
import { buildApp } from './http/app';
import { loadSettings } from './settings';
import type { Env } from './settings/read';

interface ServerOptions {
  env: Env;
  clock?: Clock;
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Resolves once all the background work that is due has been done. */
  drain(): Promise<void>;
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { env, clock = systemClock } = options;
  const settings = loadSettings(env);
  const log = pino({ level: settings.logLevel }, options.logTo);
  const db = await openDatabase(settings, log);
  const origins = { public: settings.publicUrl ?? '', local: '' };
  const context = await openContext({ env, settings, clock, log, db, origins });

  const app = await buildApp(context, features);
  await app.listen({ port: settings.port, host: settings.host });
  const { port } = app.server.address() as AddressInfo;
  origins.local = `http://${settings.host === '0.0.0.0' ? '127.0.0.1' : settings.host}:${port}`;
  origins.public ||= origins.local;

  const background = startBackground(context, features);
  return {
    url: origins.local,
    context,
    drain: background.drain,
    async close() {
      await app.close();
      await background.stop();
      await db.destroy();
    },
  };
}
