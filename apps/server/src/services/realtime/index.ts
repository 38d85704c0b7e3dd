import type { Config, Events } from '@sdt/core';
import type { Foundation } from '../../foundation';

export type RealtimeEvent = {
  [Name in keyof Events]: { channels: string[]; name: Name; data: Events[Name] };
}[keyof Events];

export interface Realtime {
  clientConfig: Config['pusher'];
  /** Sends in the background, in order. A failure is logged and never reaches the caller. */
  publish(events: RealtimeEvent[]): void;
  authorize(socketId: string, channel: string): { auth: string };
}

export async function openRealtime({ log }: Foundation): Promise<Realtime> {
  return {
    clientConfig: { key: '', cluster: '', embedded: true },
    publish: (events) => log.debug({ count: events.length }, 'events'),
    authorize: () => ({ auth: '' }),
  };
}
