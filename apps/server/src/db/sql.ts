import { sql } from 'kysely';

/** `where('id', '=', anyOf(ids))`: one prepared statement for lists of any length. */
export const anyOf = <Value>(values: readonly Value[]) => sql<Value>`any(${values})`;

/** `where('status', 'in', literals(SEATED))`: constants that the planner can see. */
export const literals = <Value extends string>(values: readonly Value[]) =>
  sql<Value>`(${sql.join(values.map((value) => sql.lit(value)))})`;
