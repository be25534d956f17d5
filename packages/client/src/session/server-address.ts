import {invalid} from '@erp/domain';
import ipaddr from 'ipaddr.js';

const ADDRESS =
  /^(https?:\/\/)?(\[[\da-f:.]+\]|[\p{L}\d._-]+)(:\d{1,5})?((?:\/[^\s?#]*)?)$/iu;
/** iOS blocks plain HTTP to each of these unless Info.plist allows it. */
export const LOCAL_DOMAINS = [
  'local',
  'localhost',
  'lan',
  'internal',
  'home.arpa',
];
const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];

function isOnLocalNetwork(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(bare)
    ? LOCAL_RANGES.includes(ipaddr.process(bare).range())
    : !host.includes('.') ||
        LOCAL_DOMAINS.some(domain => host.endsWith(`.${domain}`));
}

/**
 * The base URL for what a user typed. Plain HTTP would show passwords to the internet, so it is for the local network
 * only, where it is also the default.
 */
export function serverAddressOf(typed: string): string {
  const [, typedScheme, typedHost, port = '', path = ''] =
    ADDRESS.exec(typed.trim()) ?? [];
  if (!typedHost) {
    throw invalid({
      server: {
        en: 'Must be an address, such as https://erp.example.com',
        tr: 'https://erp.example.com gibi bir adres olmalı',
      },
    });
  }
  const host = typedHost.toLowerCase();
  const isLocal = isOnLocalNetwork(host);
  const scheme =
    typedScheme?.toLowerCase() ?? (isLocal ? 'http://' : 'https://');
  if (scheme === 'http://' && !isLocal) {
    throw invalid({
      server: {
        en: 'Must start with https://, unless the server is on your local network',
        tr: 'Sunucu yerel ağınızda değilse https:// ile başlamalı',
      },
    });
  }
  return scheme + host + port + path.replace(/(\/api)?\/*$/, '');
}
