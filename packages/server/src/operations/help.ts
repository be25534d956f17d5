import type {SettingName} from '../platform/settings';

export const SETTING_HELP: Record<SettingName, string> = {
  HOST: 'address to listen on; 0.0.0.0 lets the network in (127.0.0.1)',
  PORT: 'port to listen on (3000)',
  DATA_DIR: 'folder for the database, key, backups and mail (./data)',
  DATABASE_URL: 'postgres://user:password@host/name, instead of SQLite',
  SECRET_KEY:
    'seals stored credentials; the same for every process (generated)',
  PUBLIC_URL: 'address that users open, for links in mail and the QR code',
  TRUST_PROXY: 'addresses of the proxies whose X-Forwarded-* headers count',
  REGISTRATION: 'open, or closed to admit only those invited (open)',
  SMTP_URL:
    'smtp:// or smtps://user:password@host:port (mail goes to a folder)',
  MAIL_FROM: 'sender of mail (the SMTP user, if that is an address)',
  WEB_DIR: 'folder of the web app (the built-in one)',
  LOG_LEVEL: 'silent, error, warn, info or debug (info)',
  EINVOICE_URL: "base address of the e-invoice provider's API (none)",
  TRENDYOL_URL: "replaces the base address of Trendyol's API",
  HEPSIBURADA_ORDERS_URL: "replaces that of Hepsiburada's order API",
  HEPSIBURADA_LISTINGS_URL: "replaces that of Hepsiburada's listing API",
  HEPSIBURADA_PRODUCTS_URL: "replaces that of Hepsiburada's product API",
  MARKETPLACE_PAUSE_MS:
    "wait between a marketplace's pages, and after a bare 429 (5000)",
};

export function settingsHelp(): string {
  const width = Math.max(...Object.keys(SETTING_HELP).map(name => name.length));
  const rows = Object.entries(SETTING_HELP).map(
    ([name, help]) => `  ${name.padEnd(width)}  ${help}`,
  );
  return [
    '',
    'Settings, from the environment, for every command (default):',
    ...rows,
  ].join('\n');
}
