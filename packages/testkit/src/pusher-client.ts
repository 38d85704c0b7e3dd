import Pusher from 'pusher-js';
import { Arrivals } from './arrivals';
import type { ServerHandle } from './handle';
import type { TestAccount } from './members';
import { ok } from './results';
import { waiterOf, type HeardEvent } from './sockets';

/** The official client, which reconnects and subscribes again as the app's does. */
export async function openPusherClient(server: Pick<ServerHandle, 'url'>, member: TestAccount) {
  const { pusher } = await ok(member.api.getConfig());
  const { hostname, port } = new URL(server.url);
  const client = new Pusher(pusher.key, {
    cluster: pusher.cluster,
    wsHost: hostname,
    wsPort: Number(port),
    wssPort: Number(port),
    forceTLS: false,
    enabledTransports: ['ws'],
    channelAuthorization: {
      transport: 'ajax',
      endpoint: `${server.url}/v1/pusher/auth`,
      headers: { authorization: `Bearer ${await member.token()}` },
    },
  });
  const heard = new Arrivals<HeardEvent>();

  return {
    heard,
    waitFor: waiterOf(heard),
    /** Rejects if it is refused. */
    async subscribe(channel: string): Promise<void> {
      const from = heard.all.length;
      client
        .subscribe(channel)
        .bind_global((event: string, data: HeardEvent['data']) =>
          heard.add({ event, channel, data }),
        );
      const answer = await heard.waitFor((one, index) => index >= from && one.channel === channel);
      if (answer.event.endsWith('error')) throw new Error(String(answer.data.type));
    },
    close: () => client.disconnect(),
  };
}
