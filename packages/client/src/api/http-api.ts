import {EXPECTED_BYTES_HEADER} from '@erp/domain';
import {attempt} from 'es-toolkit';
import type {Api, ApiReply, ApiRequest} from './api';

async function send(request: ApiRequest): Promise<ApiReply> {
  const {url, method, headers, signal, wantsBytes} = request;
  const body = request.body as BodyInit | undefined;
  const response = await fetch(url, {method, headers, body, signal});
  return {
    status: response.status,
    header: name => response.headers.get(name),
    body:
      wantsBytes && response.ok
        ? new Uint8Array(await response.arrayBuffer())
        : await response.text(),
  };
}

/** A file's size is only an estimate, so its progress stops short until it has ended. */
const NEARLY_ALL = 0.99;

/** Hermes has no TextDecoder. */
function utf8Text(bytes: Uint8Array): string {
  const escaped = Array.from(
    bytes,
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  return attempt(() => decodeURIComponent(escaped.join('')))[1] ?? '';
}

function bodyOf(call: XMLHttpRequest): ApiReply['body'] {
  if (call.responseType !== 'arraybuffer') {
    return call.responseText;
  }
  const bytes = new Uint8Array(call.response as ArrayBuffer);
  return call.status < 300 ? bytes : utf8Text(bytes);
}

/** `fetch` cannot report how far an upload has come, nor on a phone a download. */
function sendWithProgress(request: ApiRequest): Promise<ApiReply> {
  return new Promise((resolve, reject) => {
    const call = new XMLHttpRequest();
    call.open(request.method, request.url);
    for (const [name, value] of Object.entries(request.headers)) {
      call.setRequestHeader(name, value);
    }
    if (request.wantsBytes) {
      call.responseType = 'arraybuffer';
      call.addEventListener('progress', ({loaded}) => {
        const expected = Number(call.getResponseHeader(EXPECTED_BYTES_HEADER));
        request.onProgress?.(
          expected > 0 ? Math.min(loaded / expected, NEARLY_ALL) : 0,
        );
      });
    } else {
      call.upload.onprogress = ({loaded, total}) =>
        request.onProgress?.(total > 0 ? loaded / total : 0);
    }
    call.onload = () =>
      resolve({
        status: call.status,
        header: name => call.getResponseHeader(name),
        body: bodyOf(call),
      });
    call.onerror = call.onabort = () =>
      reject(new Error('The connection broke.'));
    request.signal.addEventListener('abort', () => call.abort());
    call.send(request.body as XMLHttpRequestBodyInit);
  });
}

/** Node 20 has no WebSocket of its own, so tests bring one. */
export function createHttpApi(Socket = globalThis.WebSocket): Api {
  return {
    request: request =>
      request.onProgress ? sendWithProgress(request) : send(request),
    listen(url, greeting, listener) {
      const socket = new Socket(url.replace(/^http/, 'ws'));
      socket.onopen = () => socket.send(greeting);
      socket.onmessage = () => listener.onMessage();
      socket.onclose = event => listener.onClose(event.code);
      // Every error is followed by a close.
      socket.onerror = () => {};
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
