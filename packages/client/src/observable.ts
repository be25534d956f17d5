import {isEqual} from 'es-toolkit';

export class Signal<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}

/** A value that tells its subscribers when it has changed. */
export class Observable<State extends object> extends Signal<State> {
  constructor(private state: State) {
    super();
  }

  readonly get = (): State => this.state;

  /** An equal field keeps its identity, so what depends on it stays put. */
  update(edits: Partial<State>): void {
    const changed = Object.entries(edits).filter(
      ([field, value]) => !isEqual(value, this.state[field as keyof State]),
    );
    if (changed.length > 0) {
      this.state = {...this.state, ...Object.fromEntries(changed)};
      this.emit(this.state);
    }
  }
}
