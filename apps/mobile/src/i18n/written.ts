import { createAtom } from 'mobx';

const MOST = 300;

/** The least recently used comes first. */
const texts = new Map<string, string>();
const grown = createAtom('written');

/**
 * The dates and numbers that Intl wrote lately. Its first call loads the locale's data, which takes
 * as long as drawing Home's cards, so these are cached along with the tables that they describe.
 */
export const written = {
  recall(key: string, write: () => string): string {
    const known = texts.get(key);
    const text = known ?? write();
    texts.delete(key);
    texts.set(key, text);
    if (known === undefined) grown.reportChanged();
    if (texts.size > MOST) texts.delete(texts.keys().next().value as string);
    return text;
  },

  snapshot(): [string, string][] {
    grown.reportObserved();
    return [...texts];
  },

  restore(snapshot: [string, string][] = []): void {
    texts.clear();
    for (const [key, text] of snapshot) texts.set(key, text);
  },
};
