import { forgetFiles } from '../platform/save-file';
import type { Cache } from './base/cache';
import type { Lifetime } from './base/lifetime';
import { ChatsStore } from './chat/chats';
import type { Deferred } from './deferred';
import { FeedStore } from './feed';
import { InboxStore } from './inbox/inbox';
import { PushesStore } from './inbox/pushes';
import { LinksStore } from './links';
import { LocationStore } from './location';
import { MyTablesStore } from './my-tables';
import { createServices } from './services';
import { TablesStore } from './tables/tables';
import { TripsStore } from './trips';
import { WishesStore } from './wishes';

export type Stores = ReturnType<typeof createStores>;

/** No store has a reset of its own: when a session ends, all are dropped and made anew. */
export function createStores(cache: Cache, lifetime: Lifetime, deferred: Deferred) {
  const services = createServices(cache, lifetime, deferred);
  const location = new LocationStore(services);
  const tables = new TablesStore(services);
  const links = new LinksStore(services);
  const myTables = new MyTablesStore(services, tables);
  const chats = new ChatsStore(services, tables, myTables);
  const inbox = new InboxStore(services);
  lifetime.own(services.session.ended.on(forgetFiles));
  return {
    ...services,
    location,
    tables,
    feed: new FeedStore(services, location, tables),
    originals: new FeedStore(services, location, tables, 'originals', { originals: true }),
    links,
    myTables,
    trips: new TripsStore(services, tables),
    wishes: new WishesStore(services),
    chats,
    inbox,
    pushes: new PushesStore(services, { chats, inbox, links }),
  };
}
