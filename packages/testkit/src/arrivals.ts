const PATIENCE_MS = 60_000;

/** Things in the order they arrived, which a test can wait on. */
export class Arrivals<Item> {
  readonly all: Item[] = [];
  private waiters = new Set<() => void>();

  add(item: Item): void {
    this.all.push(item);
    for (const check of [...this.waiters]) check();
  }

  /** The first that matches, whether it has arrived already or is still to come. */
  waitFor(matches: (item: Item, index: number) => boolean): Promise<Item> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.waiters.delete(check);
        reject(new Error(`It never arrived. These did: ${JSON.stringify(this.all.slice(-20))}`));
      }, PATIENCE_MS);
      const check = () => {
        const found = this.all.find(matches);
        if (found === undefined) return;
        clearTimeout(timer);
        this.waiters.delete(check);
        resolve(found);
      };
      this.waiters.add(check);
      check();
    });
  }
}
