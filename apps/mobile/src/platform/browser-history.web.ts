export function onBrowserMove(listener: () => void) {
  window.addEventListener('popstate', listener);
  return () => window.removeEventListener('popstate', listener);
}

// The router resets itself on the browser's Back, without asking the screen that it removes.
export function guardBrowserExits(isGuarded: () => boolean, onBack: () => void) {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('beforeunload', (event) => isGuarded() && event.preventDefault(), {
    signal,
  });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      const isBack =
        event.userInitiated &&
        event.navigationType === 'traverse' &&
        event.destination.index < (navigation.currentEntry?.index ?? 0);
      if (!isBack || !event.cancelable || !isGuarded()) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => listening.abort();
}
