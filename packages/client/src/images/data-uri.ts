import {fromByteArray, toByteArray} from 'base64-js';

export function toDataUri(mimeType: string, bytes: Uint8Array): string {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}

export function bytesOfDataUri(uri: string): Uint8Array {
  return toByteArray(uri.slice(uri.indexOf(',') + 1));
}
