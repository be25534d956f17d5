import {invalid, openReview, Refusal, type RestoreReview} from '@erp/domain';
import {selectRows} from '@erp/store';
import type {Db} from './database/tables';
import {digest} from './secrets';
import {newMark} from './writes/history-marks';
import {systemActor, type WriteUnit} from './writes/unit';
import type {Writer} from './writes/writer';

/** The era before any restore, and the mark of what 0.1.0 wrote. */
const FIRST = '00000000';
/** A signature, a mark, an era, a place and perhaps `pastBefore`. Those of 0.1.0 have no mark or era. */
const CURSOR =
  /^([\w-]{10})(?:([\w-]{8})([\w-]{8}))?\.(\d{1,15})(?:-(\d{1,15}))?$/;
const MARK_AT = `select mark from history_marks
  where workspace_id = ? and seq <= ? order by seq desc limit 1`;

interface Point {
  seq: number;
  mark: string;
  era: string;
  pastBefore: number;
}

interface Standing {
  headSeq: number;
  /** Every era that is known, the present one last. */
  eras: string[];
  verdict: 'present' | 'earlierEra' | 'unknown';
}

export interface Place {
  /** Null if the cursor must start afresh. */
  seq: number | null;
  /** This workspace gave the cursor out, and has been restored since. */
  predatesRestore: boolean;
  /** A new device still lacks the past records before this place; 0 once it has them all. */
  pastBefore: number;
  headSeq: number;
  era: string;
}

async function standingOf(
  db: Db,
  workspaceId: string,
  point?: Point,
): Promise<Standing> {
  const [head] = await selectRows<{
    seq: number;
    eras: string | null;
    mark: string | null;
  }>(
    db,
    `select seq, eras, (${MARK_AT}) as mark from workspace_heads where workspace_id = ?`,
    [workspaceId, point?.seq ?? 0, workspaceId],
  );
  const headSeq = head?.seq ?? 0;
  const eras = (head?.eras ?? FIRST).split(' ');
  if (point && point.era !== eras.at(-1)) {
    return {
      headSeq,
      eras,
      verdict: eras.includes(point.era) ? 'earlierEra' : 'unknown',
    };
  }
  const isOurs =
    !point || (point.seq <= headSeq && point.mark === (head?.mark ?? FIRST));
  return {headSeq, eras, verdict: isOurs ? 'present' : 'unknown'};
}

async function storeEras(unit: WriteUnit, eras: string[]): Promise<void> {
  await (
    await unit.transaction()
  )
    .updateTable('workspace_heads')
    .set({eras: eras.join(' ')})
    .where('workspace_id', '=', unit.workspace.id)
    .execute();
}

/** Sends every cursor of the workspace back to the start, and opens its owner's review. */
export async function beginEra(
  unit: WriteUnit,
  reason: Pick<RestoreReview, 'cause' | 'backupAt'>,
): Promise<void> {
  const {eras} = await standingOf(await unit.transaction(), unit.workspace.id);
  await storeEras(unit, [...eras, newMark()]);
  await openReview(unit, reason);
}

export const RESTORE_ACTOR = systemActor('Restore');

/**
 * Gives out cursors, and finds their places again. A cursor is signed, so one that
 * names a history which the database lacks proves that the database was rewound.
 */
export class History {
  constructor(
    private readonly reader: Db,
    private readonly writer: Writer,
    /** Random, never shown, and in every backup. */
    private readonly epoch: string,
  ) {}

  async cursorAt(
    workspaceId: string,
    era: string,
    seq: number,
    pastBefore = 0,
  ): Promise<string> {
    const [row] = await selectRows<{mark: string}>(this.reader, MARK_AT, [
      workspaceId,
      seq,
    ]);
    const mark = row?.mark ?? FIRST;
    const place = pastBefore > 0 ? `${seq}-${pastBefore}` : seq;
    return `${this.sign(workspaceId, mark, era, seq)}${mark}${era}.${place}`;
  }

  /** `name` is the field that the cursor came in. Without a cursor, the place is the start. */
  async locate(
    workspaceId: string,
    cursor: string | null | undefined,
    name: string,
  ): Promise<Place> {
    const point = cursor ? this.read(workspaceId, cursor, name) : undefined;
    let standing = await standingOf(this.reader, workspaceId, point);
    if (point && standing.verdict === 'unknown') {
      await this.noticeRewind(workspaceId, point);
      standing = await standingOf(this.reader, workspaceId, point);
    }
    const predatesRestore = standing.verdict !== 'present';
    const seq = cursor ? (point?.seq ?? null) : 0;
    return {
      seq: predatesRestore ? null : seq,
      predatesRestore,
      pastBefore:
        point && !predatesRestore ? point.pastBefore : standing.headSeq + 1,
      headSeq: standing.headSeq,
      era: standing.eras.at(-1) as string,
    };
  }

  /** Versions read before a restore mean nothing after it: the same number may be another edit. */
  async refuseIfRestoredSince(
    workspaceId: string,
    cursor: string,
  ): Promise<void> {
    if (
      (await this.locate(workspaceId, cursor, 'X-Sync-Cursor')).seq === null
    ) {
      throw new Refusal('RESTORED', {
        en: 'The server was restored from a backup. Check the record and try again',
        tr: 'Sunucu yedekten geri yüklendi. Kaydı kontrol edip yeniden deneyin',
      });
    }
  }

  private noticeRewind(workspaceId: string, point: Point): Promise<void> {
    return this.writer.write(
      {workspaceId, actor: RESTORE_ACTOR},
      async unit => {
        const {eras, verdict} = await standingOf(
          await unit.transaction(),
          workspaceId,
          point,
        );
        if (verdict !== 'unknown') {
          return;
        }
        // An era that was lost whole is noted, so that it starts one review and not one for each device.
        const isLostEra = !eras.includes(point.era);
        if (isLostEra) {
          await storeEras(unit, [point.era, ...eras]);
        }
        if (!(isLostEra && unit.workspace.review)) {
          await beginEra(unit, {cause: 'rewind', backupAt: null});
        }
      },
    );
  }

  /** Undefined if this workspace never gave the cursor out. */
  private read(
    workspaceId: string,
    cursor: string,
    name: string,
  ): Point | undefined {
    const [, signature, mark, era, digits, pastBefore = 0] =
      CURSOR.exec(cursor) ?? [];
    if (!signature) {
      throw invalid({
        [name]: {
          en: 'Must be the cursor of an earlier answer',
          tr: 'Önceki bir yanıtın imleci olmalı',
        },
      });
    }
    const seq = Number(digits);
    const signed = mark && era ? [mark, era, seq] : [];
    return signature === this.sign(workspaceId, ...signed)
      ? {
          seq,
          mark: mark ?? FIRST,
          era: era ?? FIRST,
          pastBefore: Number(pastBefore),
        }
      : undefined;
  }

  private sign(...parts: Array<string | number>): string {
    return digest([this.epoch, ...parts].join(':')).slice(0, 10);
  }
}
