import {Refusal} from './refusal';

/**
 * App and server run the same rules on the same records, so they sync only when they agree on this.
 * It goes up by one in each release that changes a kind of record or a command.
 */
export const DATA_VERSION = 2;

/** The app sends its version with each request, and the server with each answer. */
export const DATA_VERSION_HEADER = 'x-data-version';

/** A side that names no version is release 0.1.0. */
export function expectSameDataVersion(
  app: string | number | null | undefined,
  server: string | number | null | undefined,
): void {
  const lead = Number(app ?? 1) - Number(server ?? 1);
  if (lead > 0) {
    throw new Refusal('SERVER_OUTDATED', {
      en: 'The server is older than this app. Ask whoever runs it to update it. Your unsent changes are kept',
      tr: 'Sunucu bu uygulamadan eski. Sunucuyu yöneten kişiden güncellemesini isteyin. Gönderilmemiş değişiklikleriniz saklanıyor',
    });
  }
  if (lead !== 0) {
    // An app that names no version would take a code that it does not know as a final no.
    throw new Refusal(app ? 'APP_OUTDATED' : 'UNAVAILABLE', {
      en: 'This app is older than the server. Update it; in a browser, reload the page. Your unsent changes are kept',
      tr: 'Bu uygulama sunucudan eski. Uygulamayı güncelleyin; tarayıcıdaysanız sayfayı yenileyin. Gönderilmemiş değişiklikleriniz saklanıyor',
    });
  }
}
