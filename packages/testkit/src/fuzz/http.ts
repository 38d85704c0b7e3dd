import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { SECOND } from '@sdt/core';
import fc from 'fast-check';
import type { ServerHandle } from '../handle';
import { setStage } from './known';
import { listOperations, type Operation } from './operations';
import { badRequests, type RawRequest } from './requests';

const HANG_AFTER = 30 * SECOND;
const EACH_IN_A_ROUND = 8;

interface Options {
  seed: number;
  count: number;
  hasTime?(doneSoFar: number): boolean;
}

/** What wrecks a scene comes last, and the very last is what takes its members away. */
const wreckage = [
  /^DELETE|hand-over\/|decline|publish|seats\/|remove-/,
  /cancel$|blocks\/|^(PUT|PATCH) \/v1\/me$/,
  /suspend$/,
  /^DELETE \/v1\/me$/,
];
const nameOf = ({ method, path }: Operation) => `${method} ${path}`;
const turnOf = (operation: Operation) =>
  wreckage.findLastIndex((kind) => kind.test(nameOf(operation)));

async function send(url: string, agent: Agent, { method, path, body, headers }: RawRequest) {
  const length = body && !headers['transfer-encoding'] && { 'content-length': body.length };
  const signal = AbortSignal.timeout(HANG_AFTER);
  const sent = request(url, { method, path, headers: { ...headers, ...length }, agent, signal });
  // The server may hang up on an oversized request once it has answered.
  sent.on('error', () => undefined).end(body);
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  return { status: response.statusCode ?? 0, reply: await text(response).catch(() => '') };
}

/**
 * Sends at least `count` bad requests, the same number to every route. A fault is a 5xx, a
 * dropped connection or a hang. `neverAccepted` shows where no request got to the end.
 */
export async function fuzzRoutes(
  server: ServerHandle,
  { seed, count, hasTime = () => true }: Options,
) {
  const operations = (await listOperations(server.url)).sort((a, b) => turnOf(a) - turnOf(b));
  const agent = new Agent({ keepAlive: true, maxSockets: 4 });
  const neverAccepted = new Set(operations.filter(({ access }) => access !== 'public').map(nameOf));
  const statuses: Record<number, number> = {};
  const faults = new Map<string, string>();
  let [sent, spoiled] = [0, 0];

  async function attempt(name: string, bad: RawRequest): Promise<void> {
    const { status, reply } = await send(server.url, agent, bad).catch((error: unknown) => ({
      status: 0,
      reply: String(error),
    }));
    statuses[status] = (statuses[status] ?? 0) + 1;
    if (status === 0 || status >= 500) {
      const shown = {
        ...bad,
        headers: { ...bad.headers, authorization: undefined },
        body: bad.body?.toString(),
      };
      faults.set(name, `${status} ${reply} for ${JSON.stringify(shown).slice(0, 1000)}`);
    } else if (status < 300) neverAccepted.delete(name);
  }

  for (let round = 0; spoiled < count && hasTime(spoiled); round++) {
    const known = await setStage(server, round);
    for (const operation of operations) {
      const sample = { seed: seed + sent, numRuns: EACH_IN_A_ROUND, unbiased: true };
      const batch = fc.sample(badRequests(operation, known), sample);
      await Promise.all(batch.map((bad) => attempt(nameOf(operation), bad)));
      sent += batch.length;
      spoiled += batch.filter(({ isSpoiled }) => isSpoiled).length;
    }
    await server.drain();
  }
  agent.destroy();
  return {
    sent,
    spoiled,
    routes: operations.length,
    statuses,
    faults: [...faults.values()],
    neverAccepted: [...neverAccepted],
  };
}
