const PAUSE_MS = 3000;

/** Lets the web build open with no connection. Browsers offer this on HTTPS and localhost only. */
export function keepForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  addEventListener('load', () => void navigator.serviceWorker.register('/sw.js'));
}

/** After a script failed to load: the connection dropped, or a new release has replaced it. */
export function startAgain(): void {
  if (navigator.onLine) setTimeout(() => location.reload(), PAUSE_MS);
  else addEventListener('online', () => location.reload());
}
