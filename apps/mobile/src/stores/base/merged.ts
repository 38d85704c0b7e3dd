/**
 * Merges calls to a fetch. Those made while one is on its way share a single follow-up, because
 * the answer that is under way may be older than whatever prompted them.
 */
export function merged(fetch: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (waiting) return waiting;
    const next = running.then(() => {
      waiting = null;
      return fetch();
    });
    running = next.catch(() => {});
    return (waiting = next);
  };
}
