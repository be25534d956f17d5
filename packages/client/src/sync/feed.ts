import type {SyncPage} from '@erp/domain';
import {noteServerTime} from './clock';
import type {Link} from './link';

const LARGEST_PAGE = 2000;
const SMALLEST_PAGE = 50;

/** The server's pages of changes. In a long sync the next one downloads while this one is stored. */
export class Feed {
  private limit = LARGEST_PAGE;
  private ahead: {cursor: string; page: Promise<SyncPage | null>} | null = null;

  constructor(private readonly link: Link) {}

  /** `keys` names the changes whose fate the page is to tell, which one fetched earlier cannot. */
  async after(cursor: string | null, keys: string | null): Promise<SyncPage> {
    const {ahead} = this;
    this.ahead = null;
    const early = !keys && ahead?.cursor === cursor ? await ahead.page : null;
    const page = early ?? (await this.fetch(cursor, keys));
    if (page.hasMore && !keys) {
      const next = this.fetch(page.cursor, null).catch(() => null);
      this.ahead = {cursor: page.cursor, page: next};
    }
    // More may have changed since an early page was read, so it never ends the feed.
    return early ? {...page, hasMore: true} : page;
  }

  /** For a connection too slow to bring a page in time. */
  shortenPages(): void {
    this.limit = Math.max(SMALLEST_PAGE, Math.floor(this.limit / 4));
  }

  private async fetch(
    updatedSince: string | null,
    keys: string | null,
  ): Promise<SyncPage> {
    const query = {updatedSince, limit: this.limit, keys};
    const {remote, local} = this.link;
    const askedAtMs = Date.now();
    const page = await remote.call<SyncPage>('GET', '/sync', {query});
    await noteServerTime(local, page.serverTime, askedAtMs);
    return page;
  }
}
