// A new device gets what is under way first, and then the past, newest first. A past
// record that changes meanwhile gets a new place, and so comes with the changes.
import {DEVICE_COLLECTIONS, KINDS} from '@erp/domain';
import {
  firstPageOf,
  readChanges,
  type ChangeRow,
  type Db,
} from '../../platform';

const WITH_A_PAST = DEVICE_COLLECTIONS.filter(name => KINDS[name].isPast);

interface Position {
  seq: number;
  pastBefore: number;
}

interface DevicePage extends Position {
  rows: ChangeRow[];
  hasMore: boolean;
  isReady: boolean;
}

/** `headSeq` is where the sequence was before anything was read. */
export async function readDevicePage(
  reader: Db,
  workspaceId: string,
  {seq, pastBefore, headSeq}: Position & {headSeq: number},
  limit: number,
): Promise<DevicePage> {
  const read = readChanges.bind(null, reader, workspaceId);
  const found: ChangeRow[] = [];
  const room = (): number => limit + 1 - found.length;
  const isFull = (): boolean => firstPageOf(found, limit).hasMore;

  const horizon = Math.max(seq, pastBefore - 1);
  if (seq < horizon) {
    const rows = await read(
      DEVICE_COLLECTIONS,
      {seq, part: 'underWay'},
      room(),
    );
    found.push(...rows.filter(row => row.seq <= horizon));
  }
  if (!isFull()) {
    found.push(...(await read(DEVICE_COLLECTIONS, {seq: horizon}, room())));
  }
  if (isFull()) {
    const page = firstPageOf(found, limit);
    const last = page.rows.at(-1) as ChangeRow;
    return {...page, isReady: false, seq: last.seq, pastBefore};
  }

  const end = Math.max(found.at(-1)?.seq ?? 0, headSeq);
  if (pastBefore > 0) {
    found.push(
      ...(await read(WITH_A_PAST, {seq: pastBefore, part: 'past'}, room())),
    );
  }
  const page = firstPageOf(found, limit);
  const next = found[page.rows.length];
  return {
    ...page,
    isReady: true,
    seq: end,
    pastBefore: next ? next.seq + 1 : 0,
  };
}
