import type {Remote} from '../api/remote';
import {Backoff} from './backoff';

const CLOSED_UNAUTHENTICATED = 4401;

/** The stream on which the server says that something has changed. */
export class LiveStream {
  private readonly backoff = new Backoff();
  private hangUp: (() => void) | null = null;
  private isWanted = false;

  /** `onNews` is also called when the stream breaks, since a sync then tells why. */
  constructor(
    private readonly remote: Remote,
    private readonly onNews: () => void,
  ) {}

  start(): void {
    this.isWanted = true;
    void this.connect();
  }

  stop(): void {
    this.isWanted = false;
    this.backoff.reset();
    this.hangUp?.();
    this.hangUp = null;
  }

  private async connect(): Promise<void> {
    const {credentials, workspaceId} = this.remote;
    const token = await credentials.accessToken().catch(() => null);
    if (!this.isWanted || this.hangUp) {
      return;
    }
    if (!token) {
      return this.backoff.schedule(() => void this.connect());
    }
    let wasOpen = false;
    this.hangUp = credentials.platform.api.listen(
      `${credentials.server}/api/live`,
      JSON.stringify({token, workspaceId}),
      {
        onMessage: () => {
          wasOpen = true;
          this.backoff.reset();
          this.onNews();
        },
        onClose: code => {
          this.hangUp = null;
          if (code === CLOSED_UNAUTHENTICATED) {
            credentials.distrust(token);
          }
          this.backoff.schedule(() => void this.connect());
          if (wasOpen) {
            this.onNews();
          }
        },
      },
    );
  }
}
