import fc from 'fast-check';
import type { ServerHandle } from '../handle';
import { createMember } from '../members';
import { openRawSocket } from '../sockets';
import { badJson } from './bad-values';

const FRAMES_A_SOCKET = 25;

const names = ['subscribe', 'unsubscribe', 'ping', 'pong', 'signin'].map(
  (name) => `"pusher:${name}"`,
);
const channel = fc.oneof(fc.constant('"private-user-someone"'), badJson);
const data = fc.oneof(
  fc.tuple(channel, badJson).map(([name, auth]) => `{"channel":${name},"auth":${auth}}`),
  badJson,
);
const message = fc
  .tuple(fc.oneof(fc.constantFrom(...names), badJson), data, fc.boolean())
  .map(
    ([event, json, twice]) => `{"event":${event},"data":${twice ? JSON.stringify(json) : json}}`,
  );

/** An oversized frame, or text that is not UTF-8, ends a socket, so only its last may be one. */
const conversation = fc.record({
  frames: fc.array(
    fc.oneof(message, badJson).filter((text) => Buffer.byteLength(text) < 10_000),
    {
      minLength: FRAMES_A_SOCKET - 1,
      maxLength: FRAMES_A_SOCKET - 1,
    },
  ),
  last: fc.oneof(
    fc.uint8Array(),
    fc.constant(new Uint8Array(20_000)),
    fc.constant(Uint8Array.of(0xff)),
  ),
  binary: fc.boolean(),
});

/** Sends bad frames. Rejects if one gains a subscription, or leaves its socket open but deaf. */
export async function fuzzSockets(
  server: ServerHandle,
  { seed, count }: { seed: number; count: number },
) {
  const member = await createMember(server);
  const numRuns = Math.ceil(count / FRAMES_A_SOCKET);
  for (let run = 0; run < numRuns; run++) {
    for (const { frames, last, binary } of fc.sample(conversation, {
      seed: seed + run,
      numRuns: 1,
      unbiased: true,
    })) {
      const socket = await openRawSocket(server, member);
      for (const frame of frames) socket.ws.send(frame, { binary });
      await socket.subscribe(`private-user-${member.id}`).catch(() => undefined);
      const granted = await socket.waitFor('pusher_internal:subscription_succeeded');
      if (granted.channel !== `private-user-${member.id}`)
        throw new Error(`Let into ${granted.channel}`);
      socket.ws.send(last, { binary });
      await Promise.race([socket.closed, socket.events()]);
      socket.close();
    }
  }
  return { sent: numRuns * FRAMES_A_SOCKET };
}
