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

/** `fetch` cannot report how far an upload has come. */
function sendWithProgress(request: ApiRequest): Promise<ApiReply> {
  return new Promise((resolve, reject) => {
    const call = new XMLHttpRequest();
    call.open(request.method, request.url);
    for (const [name, value] of Object.entries(request.headers)) {
      call.setRequestHeader(name, value);
    }
    call.upload.onprogress = ({loaded, total}) =>
      request.onProgress?.(total > 0 ? loaded / total : 0);
    call.onload = () =>
      resolve({
        status: call.status,
        header: name => call.getResponseHeader(name),
        body: call.responseText,
      });
    call.onerror = call.onabort = () => reject(new Error('The upload broke.'));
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
