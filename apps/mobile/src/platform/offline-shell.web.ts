/** Lets the web build open with no connection. Browsers offer this on HTTPS and localhost only. */
export function keepForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  addEventListener('load', () => void navigator.serviceWorker.register('/sw.js'));
}
