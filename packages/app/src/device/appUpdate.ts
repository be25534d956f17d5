/** Calls back when a newer version is ready, with what switches to it. Phones update through their stores. */
export function watchAppUpdate(_onReady: (apply: () => void) => void): void {}
