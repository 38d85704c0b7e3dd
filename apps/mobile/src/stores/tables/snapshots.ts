import { action } from 'mobx';
import type { TableEntry, TableSnapshot } from './table-entry';
import type { TablesStore } from './tables';

const CACHED_PER_LIST = 100;

/** A list of tables as it is cached, details included. */
export const snapshotsOf = (entries: TableEntry[]): TableSnapshot[] =>
  entries.slice(0, CACHED_PER_LIST).flatMap(({ card, detail }) => (card ? [{ card, detail }] : []));

export const restoreEntries = action(
  (tables: TablesStore, snapshots: TableSnapshot[] | undefined): TableEntry[] | null =>
    snapshots?.map((snapshot) => {
      const entry = tables.entry(snapshot.card.id);
      entry.restore(snapshot);
      return entry;
    }) ?? null,
);
