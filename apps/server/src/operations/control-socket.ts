import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { dirname } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { SECOND } from '@sdt/core';
import type { Context } from '../context';
import { OperatorError } from '../operator-error';
import { perform, type Order } from './index';
import { isPrivate, socketPath, usesPipe } from './socket-path';

/** A backup holds the one connection, so a command that stops reading must not keep it. */
const STALL_MS = 60 * SECOND;

async function answer(ctx: Context, incoming: IncomingMessage, reply: ServerResponse) {
  try {
    await pipeline(await perform(ctx, (await json(incoming)) as Order), reply);
  } catch (err) {
    const expected = err instanceof OperatorError;
    if (!expected) ctx.log.error({ err }, 'command failed');
    if (reply.destroyed) return;
    reply.writeHead(400).end(expected ? err.message : 'That failed. See the server’s log.');
  }
}

/**
 * The embedded database admits one process, so the server runs commands on their behalf.
 * Only the owner of the data can reach the socket. Resolves with the way to stop.
 */
export async function listenForCommands(ctx: Context): Promise<() => Promise<void>> {
  const path = socketPath(ctx.settings.dataDir);
  const removeFolder = () => usesPipe || rm(dirname(path), { recursive: true, force: true });
  const server = createServer((incoming, reply) => void answer(ctx, incoming, reply));
  server.setTimeout(STALL_MS);
  try {
    await removeFolder();
    if (!usesPipe) await mkdir(dirname(path), { mode: 0o700 });
    await once(server.listen(path), 'listening');
    if (!usesPipe) await chmod(path, 0o600);
  } catch (error) {
    server.close();
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot open the socket for commands at ${path} (${code}).`);
  }

  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
    await removeFolder();
  };
}

/** The running server's output, or null if none is listening. */
export async function askServer(dataDir: string, order: Order): Promise<IncomingMessage | null> {
  if (!isPrivate(dataDir)) return null;
  const asked = request({ socketPath: socketPath(dataDir), method: 'POST', agent: false });
  try {
    const [reply] = (await once(asked.end(JSON.stringify(order)), 'response')) as [IncomingMessage];
    if (reply.statusCode === 200) return reply;
    throw new OperatorError(await text(reply));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall === 'connect') return null;
    throw error;
  }
}
