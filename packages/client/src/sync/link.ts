import {
  ALL_LANGUAGES_HEADER,
  commandNamed,
  type CommandName,
} from '@erp/domain';
import {omit} from 'es-toolkit';
import type {CallOptions} from '../api/call';
import type {Remote} from '../api/remote';
import type {LocalDatabase} from '../database/local-database';
import {bytesOfDataUri} from '../images/data-uri';
import {keptImage} from '../images/image-tables';
import type {Payload} from '../queue/pending-change';
import type {ReplayOptions} from '../queue/replay';
import type {InTurn} from '../turns';

export const IMAGE_TIMEOUT_MS = 120_000;

/** The two ends of a sync. */
export interface Link {
  local: LocalDatabase;
  remote: Remote;
  options(): ReplayOptions;
  isClosed(): boolean;
}

/** A link during one round of syncing, which only one tab does at a time. */
export interface Round extends Link {
  /** The database's write lock, refused once another tab has taken the round over. */
  exclusively: InTurn;
}

export function roundOf(link: Link, isLeading: () => boolean): Round {
  return {
    ...link,
    exclusively: work =>
      link.local.exclusively(async () => {
        if (!isLeading()) {
          throw new Error('Another tab has taken over the sync.');
        }
        return work();
      }),
  };
}

/** `cursor` lets a restored server turn away what was based on the records that it has lost. */
export async function sendCommand(
  {local, remote}: Pick<Link, 'local' | 'remote'>,
  name: CommandName,
  payload: Payload,
  idempotencyKey: string,
  cursor: string | null,
): Promise<unknown> {
  const {method, path, imageOf} = commandNamed(name);
  const inPath: string[] = [];
  const url = path.replace(/:(\w+)/g, (_, field: string) => {
    inPath.push(field);
    return encodeURIComponent(String(payload[field]));
  });
  const input = omit(payload, inPath);
  const imageId = imageOf?.(payload as never);
  const content: CallOptions = imageId
    ? {
        query: input as CallOptions['query'],
        body: bytesOfDataUri((await keptImage(local, imageId, 'full')) ?? ''),
        timeoutMs: IMAGE_TIMEOUT_MS,
      }
    : {body: input};
  return remote.call(method, url, {
    ...content,
    headers: {
      [ALL_LANGUAGES_HEADER]: '1',
      'idempotency-key': idempotencyKey,
      ...(cursor && {'x-sync-cursor': cursor}),
    },
  });
}
