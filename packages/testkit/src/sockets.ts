import { once } from 'node:events';
import { WebSocket } from 'ws';
import { Arrivals } from './arrivals';
import type { ServerHandle } from './handle';
import type { TestAccount } from './members';
import { ok } from './results';

export interface HeardEvent {
  event: string;
  channel?: string;
  data: Record<string, unknown>;
}

export type RawSocket = Awaited<ReturnType<typeof openRawSocket>>;

/** Waits for the first event of a name, on any channel or on one, that has come or is to come. */
export const waiterOf = (heard: Arrivals<HeardEvent>) => (event: string, channel?: string) =>
  heard.waitFor((one) => one.event === event && (!channel || one.channel === channel));

/** A bare protocol 7 client. It takes no hint: it never leaves a channel and never reconnects. */
export async function openRawSocket(server: Pick<ServerHandle, 'url'>, member: TestAccount) {
  const { pusher } = await ok(member.api.getConfig());
  const ws = new WebSocket(`${server.url.replace('http', 'ws')}/app/${pusher.key}?protocol=7`);
  const closed = new Promise<number>((resolve) => ws.on('close', resolve));
  const heard = new Arrivals<HeardEvent>();
  ws.on('message', (bytes: Buffer) => {
    const frame = JSON.parse(bytes.toString()) as Omit<HeardEvent, 'data'> & { data: unknown };
    const data: unknown = typeof frame.data === 'string' ? JSON.parse(frame.data) : frame.data;
    heard.add({ ...frame, data: data as HeardEvent['data'] });
  });
  await once(ws, 'open');
  const waitFor = waiterOf(heard);
  const socketId = (await waitFor('pusher:connection_established')).data.socket_id as string;

  function ask(event: string, data: object, isAnswer: RegExp): Promise<HeardEvent> {
    const from = heard.all.length;
    ws.send(JSON.stringify({ event, data }));
    return heard.waitFor((one, index) => index >= from && isAnswer.test(one.event));
  }

  const signatureFor = async (channel: string) => {
    const body = { socket_id: socketId, channel_name: channel };
    return (await ok(member.api.authorizeChannel({ body }))).auth;
  };

  return {
    ws,
    socketId,
    heard,
    /** The close code. */
    closed,
    waitFor,
    /** Rejects if it is refused. Without `auth`, the API is asked to sign for the member. */
    async subscribe(channel: string, auth?: string): Promise<void> {
      const data = { channel, auth: auth ?? (await signatureFor(channel)) };
      const answer = await ask('pusher:subscribe', data, /:subscription_/);
      if (answer.event.endsWith('error')) throw new Error(String(answer.data.type));
    },
    /** Every event but the protocol's own. After `server.drain()` none is still on its way. */
    async events(): Promise<HeardEvent[]> {
      await ask('pusher:ping', {}, /:pong$/);
      return heard.all.filter(({ event }) => !event.startsWith('pusher'));
    },
    close: () => ws.terminate(),
  };
}
