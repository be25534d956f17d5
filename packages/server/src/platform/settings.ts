import {isIP} from 'node:net';
import path from 'node:path';
import {unescape} from 'node:querystring';
import {field, invalid, validate, type Wording} from '@erp/domain';
import {pickBy} from 'es-toolkit';
import type {InferType} from 'yup';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** Seals outside credentials. Without it, a key is generated in the data folder. */
  secretKey?: string;
  /** The address that links in mail start with. */
  publicUrl?: string;
  /** The proxies whose X-Forwarded-* headers are believed. */
  trustProxy?: string;
  registration: 'open' | 'closed';
  smtpUrl?: string;
  mailFrom?: string;
  webDir?: string;
  logLevel: string;
  trendyolUrl?: string;
  hepsiburadaOrdersUrl?: string;
  hepsiburadaListingsUrl?: string;
  hepsiburadaProductsUrl?: string;
  /** The gap between Trendyol's pages, and the wait after a 429 that names none. */
  marketplacePauseMs: number;
  eInvoiceUrl?: string;
}

const LONGEST_SETTING = 2000;
const SHORTEST_KEY = 32;

function url(...protocols: string[]): ReturnType<typeof field.text> {
  const starts = protocols.map(protocol => `${protocol}://`);
  return field.text(
    LONGEST_SETTING,
    value =>
      !(
        starts.some(start => value.startsWith(start)) && URL.canParse(value)
      ) && {
        en: `Must be an address that starts with ${starts.join(' or ')}`,
        tr: `${starts.join(' veya ')} ile başlayan bir adres olmalı`,
      },
  );
}

const webAddress = url('http', 'https');

function hostFault(host: string): Wording | false {
  return (
    !isIP(host) &&
    !/^[\w.-]+$/.test(host) && {
      en: 'Must be an IP address or a host name, without a port',
      tr: 'Port içermeyen bir IP adresi veya makine adı olmalı',
    }
  );
}

function proxyListFault(list: string): Wording | false {
  const isProxy = (entry: string): boolean =>
    /^(loopback|linklocal|uniquelocal)$/.test(entry) ||
    isIP(entry.replace(/\/\d+$/, '')) > 0;
  return (
    !list.split(/ *, */).every(isProxy) && {
      en: 'Must be "loopback", or IP addresses or ranges with commas between',
      tr: '"loopback" ya da virgülle ayrılmış IP adresleri veya aralıkları olmalı',
    }
  );
}

const environmentSchema = field.shape({
  HOST: field.text(LONGEST_SETTING, hostFault).default('127.0.0.1'),
  PORT: field.wholeNumber(0, 65_535).default(3000),
  DATA_DIR: field.text(LONGEST_SETTING).default('data'),
  DATABASE_URL: url('postgres', 'postgresql'),
  SECRET_KEY: field.text(LONGEST_SETTING).min(SHORTEST_KEY, {
    en: `At least ${SHORTEST_KEY} characters`,
    tr: `En az ${SHORTEST_KEY} karakter`,
  }),
  PUBLIC_URL: webAddress,
  TRUST_PROXY: field.text(LONGEST_SETTING, proxyListFault),
  REGISTRATION: field.choice(['open', 'closed']).default('open'),
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: field.text(),
  WEB_DIR: field.text(LONGEST_SETTING),
  LOG_LEVEL: field
    .choice(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  TRENDYOL_URL: webAddress,
  HEPSIBURADA_ORDERS_URL: webAddress,
  HEPSIBURADA_LISTINGS_URL: webAddress,
  HEPSIBURADA_PRODUCTS_URL: webAddress,
  MARKETPLACE_PAUSE_MS: field.wholeNumber(0, 60_000).default(5000),
  EINVOICE_URL: webAddress,
});

export type SettingName = keyof InferType<typeof environmentSchema>;

const withoutLastSlash = (address?: string): string | undefined =>
  address?.replace(/\/$/, '');

/** Relays refuse a sender without a full domain, such as erp@localhost. */
function senderOf(smtpUrl: string, mailFrom?: string): string {
  const sender = mailFrom ?? unescape(new URL(smtpUrl).username);
  const address = /<(.*)>$/.exec(sender)?.[1] ?? sender;
  if (!/^\S+@\S+\.\S+$/.test(address)) {
    throw invalid({
      MAIL_FROM: {
        en: 'With SMTP_URL, must be an address that your mail server sends for, such as erp@example.com',
        tr: 'SMTP_URL ile birlikte, erp@example.com gibi posta sunucunuzun gönderebildiği bir adres olmalı',
      },
    });
  }
  return sender;
}

/** Reads the environment; a bad value is refused under its variable's name. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = pickBy({...environment}, value => Boolean(value?.trim()));
  const env = validate(environmentSchema, given);
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    secretKey: env.SECRET_KEY,
    publicUrl: withoutLastSlash(env.PUBLIC_URL),
    trustProxy: env.TRUST_PROXY,
    registration: env.REGISTRATION,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.SMTP_URL && senderOf(env.SMTP_URL, env.MAIL_FROM),
    webDir: env.WEB_DIR && path.resolve(env.WEB_DIR),
    logLevel: env.LOG_LEVEL,
    trendyolUrl: withoutLastSlash(env.TRENDYOL_URL),
    hepsiburadaOrdersUrl: withoutLastSlash(env.HEPSIBURADA_ORDERS_URL),
    hepsiburadaListingsUrl: withoutLastSlash(env.HEPSIBURADA_LISTINGS_URL),
    hepsiburadaProductsUrl: withoutLastSlash(env.HEPSIBURADA_PRODUCTS_URL),
    marketplacePauseMs: env.MARKETPLACE_PAUSE_MS,
    eInvoiceUrl: withoutLastSlash(env.EINVOICE_URL),
  };
}
