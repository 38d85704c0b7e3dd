import type { Seat, SeatStatus } from '@sdt/core';
import { reaction } from 'mobx';
import { useEffect, useMemo } from 'react';
import { useFresh, useStores, type TableEntry } from '../../stores';
import { PagedList } from '../../stores/base/paged-list';

export type SeatList = PagedList<Seat & { id: string }>;

/** The host's list of seats with these statuses (a constant), refetched as the table changes. */
export function useSeats(entry: TableEntry, statuses: readonly SeatStatus[]): SeatList {
  const { api, realtime } = useStores();
  const list = useMemo(
    () =>
      new PagedList((page) =>
        api
          .listSeats({ params: { id: entry.id }, query: { ...page, status: [...statuses] } })
          .map(({ items, nextCursor }) => ({
            items: items.map((seat) => ({ ...seat, id: seat.user.id })),
            nextCursor,
          })),
      ),
    [api, entry, statuses],
  );
  useFresh(list.refresh);
  useEffect(() => reaction(() => entry.detail, list.refresh), [entry, list]);
  useEffect(
    () => realtime.inboxChanged.on(({ tableId }) => tableId === entry.id && list.refresh()),
    [realtime, entry, list],
  );
  return list;
}
