import {
  ALL_LANGUAGES_HEADER,
  commandNamed,
  type CommandName,
} from '@erp/domain';
import {omit} from 'es-toolkit';
import type {Remote} from '../api/remote';
import type {LocalDatabase} from '../database/local-database';
import type {Payload} from '../queue/pending-change';
import type {ReplayOptions} from '../queue/replay';
import type {InTurn} from '../turns';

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
export function sendCommand(
  remote: Remote,
  name: CommandName,
  payload: Payload,
  idempotencyKey: string,
  cursor: string | null,
): Promise<unknown> {
  const {method, path} = commandNamed(name);
  const inPath: string[] = [];
  const url = path.replace(/:(\w+)/g, (_, field: string) => {
    inPath.push(field);
    return encodeURIComponent(String(payload[field]));
  });
  return remote.call(method, url, {
    body: omit(payload, inPath),
    headers: {
      [ALL_LANGUAGES_HEADER]: '1',
      'idempotency-key': idempotencyKey,
      ...(cursor && {'x-sync-cursor': cursor}),
    },
  });
}
