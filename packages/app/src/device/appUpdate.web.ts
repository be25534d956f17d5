/// <reference types="vite-plugin-pwa/vanillajs" />
import {registerSW} from 'virtual:pwa-register';

const CHECK_EVERY_MS = 30 * 60_000;

/** Installs the service worker, which lets the app open offline. */
export function watchAppUpdate(onReady: (apply: () => void) => void): void {
  const activate = registerSW({
    onNeedRefresh: () => onReady(() => void switchVersion()),
    // By default every tab would reload, with whatever is being typed in it.
    onNeedReload: () => {},
    onRegisteredSW(_url, registration) {
      const check = (): void => void registration?.update().catch(() => {});
      setInterval(check, CHECK_EVERY_MS);
      document.addEventListener('visibilitychange', check);
    },
  });

  async function switchVersion(): Promise<void> {
    const reload = (): void => window.location.reload();
    const {serviceWorker} = navigator;
    if (!(await serviceWorker.getRegistration())?.waiting) return reload();
    serviceWorker.addEventListener('controllerchange', reload);
    await activate();
  }
}
