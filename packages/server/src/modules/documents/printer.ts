import {load} from '@erp/domain';
import {
  readImage,
  WorkThread,
  type MemberCall,
  type Platform,
} from '../../platform';
import type {LabelJob} from './labels/label-job';
import type {CargoLabelJob} from './parcels/cargo-labels';
import type {Printout, PrintTask} from './printout';

export type Print = (printouts: Printout[]) => Promise<Buffer>;

/** Makes PDFs in a thread of its own. */
export class Printer {
  private readonly thread = new WorkThread<
    PrintTask | LabelJob | CargoLabelJob,
    Uint8Array
  >({
    beside: import.meta.url,
    name: 'pdf-worker',
    mostWaiting: 200,
  });

  constructor(private readonly platform: Platform) {}

  /** A function that prints under the logo of the caller's workspace. */
  async forCaller({
    records,
    workspaceId,
  }: Pick<MemberCall<unknown>, 'records' | 'workspaceId'>): Promise<Print> {
    const {logoId} = await load(records, 'workspaces', workspaceId);
    const {reader} = this.platform.database;
    const jpeg = logoId && (await readImage(reader, workspaceId, logoId));
    const logo = jpeg
      ? `data:image/jpeg;base64,${jpeg.toString('base64')}`
      : null;
    return async printouts =>
      Buffer.from(await this.thread.run({printouts, logo}));
  }

  async labels(job: LabelJob | CargoLabelJob): Promise<Buffer> {
    return Buffer.from(await this.thread.run(job));
  }

  close(): Promise<void> {
    return this.thread.close();
  }
}
