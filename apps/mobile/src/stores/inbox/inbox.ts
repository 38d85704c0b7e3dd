import type { ApiError } from '@sdt/client';
import { limits, type Badges, type Notification } from '@sdt/core';
import { action, makeObservable, observable, reaction } from 'mobx';
import type { ResultAsync } from 'neverthrow';
import { merged } from '../base/merged';
import { PagedList } from '../base/paged-list';
import type { Services } from '../services';

/** The member's notifications, and how many of them are unread. */
export class InboxStore {
  readonly list: PagedList<Notification>;
  unread: number;

  constructor(private services: Services) {
    const { api, cache, connectivity, lifetime, realtime, session } = services;
    this.list = new PagedList((query) => api.listNotifications({ query }), cache.read('inbox'));
    this.unread = cache.read('inbox.unread') ?? 0;
    makeObservable(this, { unread: observable });
    cache.keep('inbox', () => this.list.items?.slice(0, limits.page.default));
    cache.keep('inbox.unread', () => this.unread);
    lifetime.own(
      reaction(() => session.phase, this.refresh, { fireImmediately: true }),
      realtime.inboxChanged.on(this.refresh),
      connectivity.resumed.on(this.refresh),
    );
  }

  refresh = merged(async () => {
    const { api, session } = this.services;
    if (session.phase !== 'member') return;
    const count = action((badges: Badges) => (this.unread = badges.unreadNotifications));
    await Promise.all([api.getBadges().map(count), this.list.refresh()]);
  });

  /** Those listed, those of one table, or else all. */
  markRead(body: { ids?: string[]; tableId?: string } = {}): ResultAsync<void, ApiError> {
    return this.services.api.readNotifications({ body }).map(this.refresh);
  }

  /** For when the member leaves the inbox: what it listed has been seen. */
  markListedRead = (): void => {
    const ids = (this.list.items ?? []).filter(({ readAt }) => !readAt).map(({ id }) => id);
    while (ids.length > 0) void this.markRead({ ids: ids.splice(0, limits.page.max) });
  };
}
