// On a phone, every way back goes through the navigator or the open dialog.

type Stop = (() => void) | undefined;

/** Calls back at the browser's own Back or Forward. */
export const onBrowserMove: (listener: () => void) => void = () => {};

/** While `isGuarded`, the browser's Back calls `onBack` instead, and a reload asks first. */
export const guardBrowserExits: (isGuarded: () => boolean, onBack: () => void) => Stop = () =>
  undefined;
