import type { Page, PageQuery } from '@sdt/core';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';

/** Pages a short ranked list that is worked out anew for each request. */
export function pageOfList<Item>(list: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const start = readCursor(cursor, z.number().int().min(0)) ?? 0;
  return toPage(
    list.slice(start),
    limit,
    () => start + limit,
    (item) => item,
  );
}
