export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  const watching = new AbortController();
  addEventListener('online', report, { signal: watching.signal });
  addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
