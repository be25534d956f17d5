import {invalid} from '@erp/domain';

const ADDRESS = /^(https?:\/\/)?([^\s/?#@]+)((?:\/[^\s?#]*?)?)(?:\/api)?\/*$/i;

/** The base URL for what a user typed. Without a scheme it is HTTPS. */
export function serverAddressOf(typed: string): string {
  const [, scheme = 'https://', host, path = ''] =
    ADDRESS.exec(typed.trim()) ?? [];
  if (!host || host.endsWith(':')) {
    throw invalid({
      server: {
        en: 'Must be an address, such as https://erp.example.com',
        tr: 'https://erp.example.com gibi bir adres olmalı',
      },
    });
  }
  return `${scheme}${host}`.toLowerCase() + path.replace(/(\/api)?\/*$/, '');
}
