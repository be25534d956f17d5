import {EventEmitter} from 'node:events';

/** What a commit tells those who wait: only that something changed, never what. */
export interface Signal {
  workspaceId: string;
  /** Someone may have lost access, so open streams must check theirs. */
  accessChanged: boolean;
}

/** Carries signals to the other server processes. */
export interface Relay {
  send(signal: Signal): void;
  close(): Promise<void>;
}

export class Signals {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  relay?: Relay;

  /** Returns the function that stops listening. */
  listen(workspaceId: string, listener: (signal: Signal) => void): () => void {
    this.emitter.on(workspaceId, listener);
    return () => this.emitter.off(workspaceId, listener);
  }

  publish(signal: Signal): void {
    this.deliver(signal);
    this.relay?.send(signal);
  }

  /** Tells this process's listeners only. */
  deliver(signal: Signal): void {
    this.emitter.emit(signal.workspaceId, signal);
  }

  /** For when signals may have been missed. */
  deliverToAll(): void {
    for (const workspaceId of this.emitter.eventNames() as string[]) {
      this.deliver({workspaceId, accessChanged: true});
    }
  }
}
