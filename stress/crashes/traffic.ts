import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR } from '@sdt/core';
import { createMember, places, testNow, type SpawnedServer } from '@sdt/testkit';
import { figure, Tally, type Run } from '../scenario';
import { auditEvening, holdEvening, type Evening, type Persistence } from './evening';

const WRITERS = 8;
const RETRY_MS = 100;

interface Options {
  /** Asked before every attempt. */
  server(writer: number): SpawnedServer | Promise<SpawnedServer>;
  /** The failures that the fault excuses. Any other ends the run. */
  excused: RegExp;
}

/** Members who keep writing, whatever happens to the servers, and remember what was acknowledged. */
export function startTraffic(run: Run, { server, excused }: Options) {
  const evenings: Evening[] = [];
  const failures = new Tally();
  const news = new EventEmitter();
  let acknowledged = 0;
  let state: 'running' | 'finishing' | 'abandoned' = 'running';
  run.defer(() => (state = 'abandoned'));

  /** Where members renew their tokens, long after the server that they signed up on has gone. */
  const latest = { url: '', now: () => new Date(testNow()) };
  async function reach(writer: number): Promise<SpawnedServer> {
    const reached = await server(writer);
    Object.assign(latest, { url: reached.url, now: reached.now });
    return reached;
  }

  async function persist<Reply>(writer: number, attempt: (at: SpawnedServer) => Promise<Reply>) {
    while (state !== 'abandoned') {
      const at = await reach(writer);
      try {
        const reply = await attempt(at);
        acknowledged += 1;
        news.emit('acknowledged');
        return reply;
      } catch (error) {
        const failure = String(error);
        if (!excused.test(failure)) throw error;
        failures.add(failure);
        news.emit('failed', failure);
        await pause(RETRY_MS);
      }
    }
    throw new Error('Abandoned.');
  }

  async function keepWriting(writer: number): Promise<void> {
    const persistence: Persistence = {
      signUp: (profile) => persist(writer, () => createMember(latest, profile)),
      write: (send) =>
        persist(writer, async (at) => {
          const result = await send(at);
          if (result.isErr()) throw new Error(JSON.stringify(result.error));
          return result.value;
        }),
    };
    const cities = Object.values(places);
    while (state === 'running') {
      evenings.push(await holdEvening(persistence, cities[writer % cities.length] ?? places.porto));
    }
  }

  const done = Promise.all(Array.from({ length: WRITERS }, (_, writer) => keepWriting(writer)));
  done.catch(() => undefined);
  const next = (event: string) => Promise.race([once(news, event), done]);

  return {
    /** Resolves after this many more writes. */
    async flow(writes: number): Promise<void> {
      const goal = acknowledged + writes;
      while (acknowledged < goal) await next('acknowledged');
    },
    /** Resolves once a write is refused in these words. */
    async refusal(words: RegExp): Promise<void> {
      while (!words.test(String(await next('failed'))));
    },
    /** Lets every evening end, then reads them all back. */
    async audit(): Promise<string> {
      state = 'finishing';
      await done;
      const auditor = await reach(0);
      // A job whose process died waits for its lease to run out.
      await auditor.travelTo(testNow() + HOUR / 2);
      const unread = [...evenings];
      const read = async () => {
        for (let one; (one = unread.pop());) await auditEvening(auditor, one);
      };
      await Promise.all(Array.from({ length: WRITERS }, read));

      const interrupted = failures.total;
      assert.ok(interrupted > 0, 'The fault interrupted no write, so this shows nothing.');
      return `${figure(acknowledged)} acknowledged writes and the notifications of ${figure(evenings.length)} tables all read back once; ${figure(interrupted)} attempts failed and were repeated`;
    },
  };
}
