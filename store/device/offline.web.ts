/** Has the browser keep the app's files. A new version waits until every tab of this one is closed. */
export function keepOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With the network off this fails, and the worker that is already installed carries on.
  navigator.serviceWorker.register('/sw.js').catch(() => {});
}
