import {Refusal} from '@erp/domain';
import {delay} from 'es-toolkit';
import {hasRoomFor} from './heap-room';

const LOOK_FOR_ROOM_MS = 3000;

export interface LineLimits {
  atOnce: number;
  /** How many of those turns one party may hold, so that the rest stay free for others. */
  eachAtOnce: number;
  /** How many more of one party's may wait. */
  eachWaiting: number;
  longestWaitMs: number;
  /** A turn begins only once this much of the heap is free. */
  heapBytes?: number;
}

interface Party {
  running: number;
  waiting: Set<() => void>;
}

const tooBusy = (): Refusal =>
  new Refusal('TOO_MANY_REQUESTS', {
    en: 'The server is busy with other large requests. Try again in a moment',
    tr: 'Sunucu başka büyük isteklerle meşgul. Biraz sonra yeniden deneyin',
  });

/** Lets heavy work run a few pieces at a time. Parties, such as workspaces, are served in rotation. */
export class WaitingLine {
  /** The one that was served last comes last. */
  private readonly parties = new Map<string, Party>();
  private running = 0;

  constructor(private readonly limits: LineLimits) {}

  async run<Result>(
    name: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const leave = await this.enter(name);
    try {
      return await work();
    } finally {
      leave();
    }
  }

  /** Waits for a turn, and gives the function that ends it. */
  async enter(name: string): Promise<() => void> {
    const {heapBytes, longestWaitMs} = this.limits;
    const deadline = performance.now() + longestWaitMs;
    const leave = await this.reachFront(name);
    while (heapBytes && !hasRoomFor(heapBytes)) {
      if (performance.now() > deadline) {
        leave();
        throw tooBusy();
      }
      await delay(LOOK_FOR_ROOM_MS);
    }
    return leave;
  }

  private reachFront(name: string): Promise<() => void> {
    const party = this.parties.get(name) ?? {running: 0, waiting: new Set()};
    if (party.waiting.size >= this.limits.eachWaiting) {
      return Promise.reject(tooBusy());
    }
    this.parties.set(name, party);
    const count = (turns: number): void => {
      this.running += turns;
      party.running += turns;
      this.parties.delete(name);
      this.parties.set(name, party);
    };
    return new Promise((resolve, reject) => {
      const start = (): void => {
        clearTimeout(limit);
        count(1);
        resolve(() => {
          count(-1);
          this.serve();
        });
      };
      const limit = setTimeout(() => {
        party.waiting.delete(start);
        reject(tooBusy());
      }, this.limits.longestWaitMs);
      party.waiting.add(start);
      this.serve();
    });
  }

  private serve(): void {
    const {atOnce, eachAtOnce} = this.limits;
    for (const [name, {running, waiting}] of this.parties) {
      const [start] = waiting;
      if (start && running < eachAtOnce && this.running < atOnce) {
        waiting.delete(start);
        start();
      } else if (!start && running === 0) {
        this.parties.delete(name);
      }
    }
  }
}
