import {
  addDays,
  availableQty,
  liveItemsOf,
  localMoment,
  MINUTE_MS,
  type Item,
  type ProductWithVariants,
} from '@erp/domain';
import {SIGN_IN, WORKSPACE} from './sample-company';

/** The owner at work in the demo's past: the real API, on a clock that can be turned back. */
export class Clerk {
  url = '';
  workspaceId = '';
  private token = '';
  private pastMs: number | null = null;
  private seed = 1923;

  readonly clock = (): Date => new Date(this.pastMs ?? Date.now());

  /** Turns the clock to that day's morning; 0 is the present. */
  async goTo(daysAgo: number): Promise<void> {
    const today = localMoment(new Date(), WORKSPACE.timeZone).date;
    this.pastMs =
      daysAgo === 0
        ? null
        : Date.parse(`${addDays(today, -daysAgo)}T09:00+03:00`);
    this.token = (
      await this.post<{accessToken: string}>('/auth/login', SIGN_IN)
    ).accessToken;
  }

  post<Answer>(route: string, body: object = {}): Promise<Answer> {
    return this.call('POST', route, body);
  }

  async call<Answer>(
    method: string,
    route: string,
    body?: object,
  ): Promise<Answer> {
    if (this.pastMs !== null) {
      // Far less than a token's life in one day.
      this.pastMs += MINUTE_MS / 10;
    }
    const reply = await fetch(`${this.url}/api${route}`, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        'x-workspace-id': this.workspaceId,
        ...(body && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    if (!reply.ok) {
      throw new Error(`${method} ${route}: ${await reply.text()}`);
    }
    return (await reply.json()) as Answer;
  }

  async list<Record>(resource: string): Promise<Record[]> {
    return (
      await this.call<{items: Record[]}>('GET', `/${resource}?limit=1000`)
    ).items;
  }

  /** The items that a day's orders cannot sell out. */
  async plentifulItems(): Promise<Item[]> {
    return (await this.list<ProductWithVariants>('products'))
      .flatMap(liveItemsOf)
      .filter(({variant}) => Number(availableQty(variant)) > 40);
  }

  /** The same sequence at every start, so that the demo always looks the same. */
  between(least: number, most: number): number {
    this.seed = (this.seed * 48_271) % 2_147_483_647;
    return least + (this.seed % (most - least + 1));
  }

  pick<Choice>(choices: readonly Choice[]): Choice {
    return choices[this.between(0, choices.length - 1)] as Choice;
  }
}
