import { sql } from 'kysely';
import type { Value } from './statement';

/** `where('id', '=', anyOf(ids))`: one prepared statement for lists of any length. */
export const anyOf = <Item>(values: Value<readonly Item[]>) => sql<Item>`any(${values})`;

/** `where('status', 'in', literals(SEATED))`: constants that the planner can see. */
export const literals = <const Item extends string>(values: readonly Item[]) =>
  sql<NoInfer<Item>>`(${sql.join(values.map((value) => sql.lit(value)))})`;
