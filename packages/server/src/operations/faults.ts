import type {Collection, RecordOf} from '@erp/domain';

/** One workspace's records, read one collection at a time. */
export type Records = <Name extends Collection>(
  collection: Name,
) => AsyncGenerator<RecordOf<Name>>;
export type Faults = AsyncGenerator<string>;
