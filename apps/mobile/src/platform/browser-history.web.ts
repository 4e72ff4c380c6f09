/** Not the router's own steps through the history, which follow a tap in the app. */
const isBackOrForward = (event: NavigateEvent) =>
  event.userInitiated && event.navigationType === 'traverse';

export function onBrowserMove(listener: () => void) {
  window.navigation?.addEventListener('navigate', (event) => isBackOrForward(event) && listener());
}

// The router resets itself on the browser's Back, without asking the screen that it removes.
export function guardBrowserExits(isGuarded: () => boolean, onBack: () => void) {
  const listening = new AbortController();
  const options = { signal: listening.signal };

  function holdBack(event: NavigateEvent) {
    const isBack = event.destination.index < (navigation.currentEntry?.index ?? 0);
    if (!isBackOrForward(event) || !isBack || !event.cancelable || !isGuarded()) return;
    event.preventDefault();
    onBack();
  }

  window.navigation?.addEventListener('navigate', holdBack, options);
  window.addEventListener(
    'beforeunload',
    (event) => isGuarded() && event.preventDefault(),
    options,
  );
  return () => listening.abort();
}
