/** Calls back when a newer version has been downloaded. */
export function watchAppUpdate(_onReady: () => void): void {}

/** Switches to the server's version. Phones update through their stores instead. */
export const updateApp: (() => void) | undefined = undefined;
