// On a phone, every way back goes through the navigator or the open dialog.

type Stop = (() => void) | undefined;

/** Calls back when the browser's own Back or Forward has changed the screen. */
export const onBrowserMove: (listener: () => void) => Stop = () => undefined;

/** While `isGuarded`, the browser's Back calls `onBack` instead, and a reload asks first. */
export const guardBrowserExits: (isGuarded: () => boolean, onBack: () => void) => Stop = () =>
  undefined;
