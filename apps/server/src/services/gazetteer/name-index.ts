import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { fold } from '../../geo/fold';

/** Symbols that `fold` leaves alone: one starts a place, the other surrounds each of its names. */
const PLACE = '^';
const NAME = '|';
const BATCH = 250;
const MATCHES_OF_A_KIND = 100;

/** How many times its population a place counts for, by how well it matches. */
const WEIGHT = { name: 30, otherName: 3, nameStart: 1, laterWord: 0.2, otherNameStart: 0.02 };

interface Named {
  row: number;
  name: string;
  /** With commas between them. */
  otherNames: string;
}

/** One list of names for each place, in a single buffer that is searched at memory speed. */
class NameList {
  private readonly text: Buffer;
  private readonly starts: Uint32Array;

  constructor(batches: Buffer[], count: number) {
    this.text = Buffer.concat(batches);
    let at = -1;
    this.starts = Uint32Array.from(
      { length: count },
      () => (at = this.text.indexOf(PLACE, at + 1)),
    );
  }

  static batch(lists: string[]): Buffer {
    const text = lists.map((list) => `${PLACE},${list.replace(/[|^]/g, '')},`).join('');
    return Buffer.from(fold(text.replaceAll(',', NAME)).replace(/ \| ?|\| /g, NAME));
  }

  /** The positions of the first places whose list holds the text. */
  find(needle: string): number[] {
    const found = [];
    let at = this.text.indexOf(needle);
    while (at >= 0 && found.length < MATCHES_OF_A_KIND) {
      const position = this.placeAt(at);
      found.push(position);
      at = this.text.indexOf(needle, this.starts[position + 1] ?? this.text.length);
    }
    return found;
  }

  private placeAt(offset: number): number {
    let [low, high] = [0, this.starts.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if ((this.starts[middle] ?? 0) <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}

/** The weight of each row that matches a folded query. */
export type NameIndex = (query: string) => Map<number, number>;

/** Takes places largest first, since only the first matches of each kind are looked at. */
export async function indexNames(places: Iterable<Named>): Promise<NameIndex> {
  const rows: number[] = [];
  const batches = { names: [] as Buffer[], others: [] as Buffer[] };
  let pending: Named[] = [];
  const flush = () => {
    batches.names.push(NameList.batch(pending.map(({ name }) => name.replaceAll(',', ' '))));
    batches.others.push(NameList.batch(pending.map(({ otherNames }) => otherNames)));
    pending = [];
  };
  for (const place of places) {
    rows.push(place.row);
    if (pending.push(place) < BATCH) continue;
    flush();
    await yieldToRequests();
  }
  flush();
  return searcher(
    Uint32Array.from(rows),
    new NameList(batches.names, rows.length),
    new NameList(batches.others, rows.length),
  );
}

const searcher =
  (rows: Uint32Array, names: NameList, others: NameList): NameIndex =>
  (query) => {
    const weights = new Map<number, number>();
    if (query.includes(PLACE) || query.includes(NAME)) return weights;
    const worstFirst: [number[], number][] = [
      [others.find(NAME + query), WEIGHT.otherNameStart],
      [names.find(` ${query}`), WEIGHT.laterWord],
      [names.find(NAME + query), WEIGHT.nameStart],
      // Three letters are an airport's code more often than a name that anyone types.
      [/^[a-z]{1,3}$/.test(query) ? [] : others.find(NAME + query + NAME), WEIGHT.otherName],
      [names.find(NAME + query + NAME), WEIGHT.name],
    ];
    for (const [positions, weight] of worstFirst) {
      for (const position of positions) weights.set(rows[position] ?? 0, weight);
    }
    return weights;
  };
