export { useMe, useStores } from './context';
export { useFresh, useLiveSeats, useTable } from './hooks';
export type { TableEntry } from './tables/table-entry';
