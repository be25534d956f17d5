import {
  DATA_VERSION,
  DATA_VERSION_HEADER,
  expectSameDataVersion,
} from '@erp/domain';
import {inLanguage} from '../failure';
import type {Credentials} from '../session/credentials';
import type {ApiReply, Method} from './api';
import {readJson, type CallOptions} from './call';

const FILE_TIMEOUT_MS = 600_000;

export interface DownloadedFile {
  /** Null if the server named none. */
  name: string | null;
  mimeType: string;
  bytes: Uint8Array;
}

/** The signed-in user's calls on the server, within a workspace if one is given. */
export class Remote {
  constructor(
    /** Replaced when the same user signs in again. */
    public credentials: Credentials,
    readonly workspaceId?: string,
  ) {}

  async call<Answer>(
    method: Method,
    path: string,
    options: CallOptions = {},
  ): Promise<Answer> {
    const reply = await this.send(method, path, options);
    const {platform} = this.credentials;
    const answer = readJson<Answer>(platform, reply);
    // A server that names a version has compared it with ours; an older one has not.
    await inLanguage(platform.language(), async () => {
      if (this.workspaceId) {
        expectSameDataVersion(DATA_VERSION, reply.header(DATA_VERSION_HEADER));
      }
    });
    return answer;
  }

  async download(
    path: string,
    query?: CallOptions['query'],
    more: Pick<
      CallOptions,
      'onProgress' | 'signal' | 'body' | 'timeoutMs'
    > = {},
  ): Promise<DownloadedFile> {
    const options = {
      timeoutMs: FILE_TIMEOUT_MS,
      ...more,
      query,
      wantsBytes: true,
    };
    const reply = await this.send(more.body ? 'POST' : 'GET', path, options);
    const disposition = reply.header('content-disposition');
    return {
      name: disposition?.match(/filename="?([^";]+)/)?.[1] ?? null,
      mimeType: reply.header('content-type')?.split(';')[0] ?? '',
      bytes: reply.body as Uint8Array,
    };
  }

  upload<Answer>(
    path: string,
    bytes: Uint8Array,
    options: Pick<CallOptions, 'query' | 'headers' | 'onProgress'> = {},
  ): Promise<Answer> {
    const upload = {...options, body: bytes, timeoutMs: FILE_TIMEOUT_MS};
    return this.call('POST', path, upload);
  }

  private send(
    method: Method,
    path: string,
    options: CallOptions,
  ): Promise<ApiReply> {
    const headers = {
      ...options.headers,
      ...(this.workspaceId && {'x-workspace-id': this.workspaceId}),
    };
    return this.credentials.call(method, path, {...options, headers});
  }
}
