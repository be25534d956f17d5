import {field, Refusal, REFUSAL_STATUS, validate} from '@erp/domain';
import {throttle} from 'es-toolkit';
import type {WebSocket} from 'ws';
import type {Platform} from '../../platform';

const GREETING_WITHIN_MS = 10_000;
const CHECK_EVERY_MS = 30_000;
const GATHER_MS = 100;
const CHANGED = JSON.stringify({type: 'changed'});
const CLOSE_SERVER_ERROR = 1011;

// In a message and not in the URL, which proxies write to their logs.
const greetingSchema = field.shape({
  token: field.text().required(),
  workspaceId: field.id().required(),
});

async function follow(
  {callers, signals}: Platform,
  socket: WebSocket,
  greeting: string,
): Promise<void> {
  const {token, workspaceId} = validate(greetingSchema, JSON.parse(greeting));
  await callers.member(token, workspaceId);
  if (socket.readyState !== socket.OPEN) {
    return;
  }
  const tell = throttle(() => socket.send(CHANGED), GATHER_MS);
  const checkAccess = (): Promise<unknown> =>
    callers.member(token, workspaceId).catch(error => end(socket, error));
  const stopListening = signals.listen(workspaceId, ({accessChanged}) =>
    accessChanged ? checkAccess().then(tell) : tell(),
  );
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) {
      return socket.terminate();
    }
    answered = false;
    socket.ping();
    void checkAccess();
  }, CHECK_EVERY_MS);
  socket.once('close', () => {
    stopListening();
    clearInterval(timer);
    tell.cancel();
  });
  tell();
}

/** A refusal closes with 4000 plus its HTTP status. */
function end(socket: WebSocket, error: unknown): void {
  socket.close(
    error instanceof Refusal
      ? 4000 + REFUSAL_STATUS[error.code]
      : CLOSE_SERVER_ERROR,
  );
}

/** Tells a device that its workspace changed, for as long as it has access. */
export function serveLive(platform: Platform, socket: WebSocket): void {
  const silence = setTimeout(() => socket.terminate(), GREETING_WITHIN_MS);
  socket.once('close', () => clearTimeout(silence));
  socket.once('message', greeting => {
    clearTimeout(silence);
    follow(platform, socket, String(greeting)).catch(error =>
      end(socket, error),
    );
  });
}
