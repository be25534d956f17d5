export type Method = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

export interface ApiRequest {
  method: Method;
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  /** Asks for a successful answer as bytes rather than text. */
  wantsBytes?: boolean;
  /** How much of the body has gone out or, with `wantsBytes`, about how much of the file has come: from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal: AbortSignal;
}

export interface ApiReply {
  status: number;
  header(name: string): string | null;
  body: string | Uint8Array;
}

export interface LiveListener {
  onMessage(): void;
  onClose(code: number): void;
}

/** The one way to the server. */
export interface Api {
  /** Rejects only when no answer came. */
  request(request: ApiRequest): Promise<ApiReply>;
  /** Opens the live stream with its first message. Returns what closes it. */
  listen(url: string, greeting: string, listener: LiveListener): () => void;
}
