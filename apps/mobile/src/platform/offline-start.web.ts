/** Installs the built app's service worker, with which the page loads with no connection. */
export function prepareOfflineStart(): void {
  // Only a build has the worker's file, and only a secure page may register it.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // If this visit cannot install it, the next one tries again.
  navigator.serviceWorker.register('/service-worker.js').catch(() => {});
}
