import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof dice>;

/** The same seed gives the same throws. */
export function dice(seed: number) {
  let throws = 0;
  const below = (limit: number) =>
    createHash('sha1').update(`${seed}/${throws++}`).digest().readUInt32BE() % limit;
  return {
    below,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
  };
}
