/// <reference types="vite-plugin-pwa/vanillajs" />
import {registerSW} from 'virtual:pwa-register';

const CHECK_EVERY_MS = 30 * 60_000;

let activateWaiting: (() => Promise<void>) | undefined;
let installed: ServiceWorkerRegistration | undefined;
let isWanted = false;

const reload = (): void => window.location.reload();
const check = async (): Promise<unknown> => installed?.update().catch(() => {});

/** Installs the service worker, which lets the app open offline. */
export function watchAppUpdate(onReady: () => void): void {
  activateWaiting = registerSW({
    onNeedRefresh: () => (isWanted ? void activateWaiting?.() : onReady()),
    // By default every tab would reload, with whatever is being typed in it.
    onNeedReload: () => {},
    onRegisteredSW(_url, registration) {
      installed = registration;
      setInterval(check, CHECK_EVERY_MS);
      document.addEventListener('visibilitychange', check);
    },
  });
}

export async function updateApp(): Promise<void> {
  isWanted = true;
  navigator.serviceWorker?.addEventListener('controllerchange', reload);
  if (!installed?.waiting) await check();
  if (installed?.waiting) await activateWaiting?.();
  else if (!installed?.installing) reload();
}
