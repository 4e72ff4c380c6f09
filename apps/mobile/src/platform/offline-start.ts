/** A phone has the app installed, so it already starts with no connection. */
export function prepareOfflineStart(): void {}
