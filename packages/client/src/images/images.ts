import {IMAGE_SIZES, type ImageSize} from '@erp/domain';
import {limitAsync, noop} from 'es-toolkit';
import {v7 as newId} from 'uuid';
import {IMAGE_TIMEOUT_MS, type Link} from '../sync/link';
import type {InTurn} from '../turns';
import {toDataUri} from './data-uri';
import {keepImage, keptImage} from './image-tables';

/** A browser opens six connections to a server, and the sync needs some. */
const DOWNLOADS_AT_ONCE = 4;

/** The workspace's images, as `data:` URIs. Each is fetched once, and then shows offline too. */
export class Images {
  private readonly inTurn = limitAsync<InTurn>(
    work => work(),
    DOWNLOADS_AT_ONCE,
  );

  constructor(private readonly link: Link) {}

  /** Stores a new image on the device, and gives the id for the command that sends it. */
  async add(image: Record<ImageSize, string>): Promise<string> {
    const id = newId();
    await this.link.local.write({
      statements: IMAGE_SIZES.flatMap(size => keepImage(id, size, image[size])),
    });
    return id;
  }

  /** Null if it was no longer wanted when its turn came, as in a list that scrolls fast. */
  async load(
    id: string,
    size: ImageSize,
    signal?: AbortSignal,
  ): Promise<string | null> {
    return (
      (await keptImage(this.link.local, id, size)) ??
      this.inTurn(async () => (signal?.aborted ? null : this.fetch(id, size)))
    );
  }

  private async fetch(id: string, size: ImageSize): Promise<string> {
    const {local, remote} = this.link;
    const {mimeType, bytes} = await remote.download(
      `/photos/${id}`,
      {size},
      {timeoutMs: IMAGE_TIMEOUT_MS},
    );
    const uri = toDataUri(mimeType, bytes);
    // A device that is full still shows it.
    await local
      .write({statements: keepImage(id, size, uri), canWait: true})
      .catch(noop);
    return uri;
  }
}
