import {sortBy} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import type {Tables} from './database/tables';

const SLOTS_IN_LANE = 8;
export const SLOTS_OF_WORKSPACE = 4;
const WORKSPACES_REMEMBERED = 10_000;

type Job = Pick<Tables['jobs'], 'id' | 'lane' | 'workspace_id'>;

/**
 * Says which jobs may run in this process. A stalled service fills only its own
 * lane, and within a lane the workspaces are served in rotation.
 */
export class JobSlots {
  private readonly taken = new Map<string, Job>();
  private readonly lastTurns = new LRUCache<string, number>({
    max: WORKSPACES_REMEMBERED,
  });
  private turn = 0;

  /** `place` is a job's place among those that its workspace has due in its lane. */
  inFairOrder<Due extends Job & {place: number}>(due: Due[]): Due[] {
    return sortBy(due, [
      job => job.place,
      job => this.lastTurns.get(job.lane + job.workspace_id) ?? 0,
    ]);
  }

  hasRoomFor({id, lane, workspace_id}: Job): boolean {
    const inLane = [...this.taken.values()].filter(job => job.lane === lane);
    const own = inLane.filter(job => job.workspace_id === workspace_id);
    return (
      !this.taken.has(id) &&
      inLane.length < SLOTS_IN_LANE &&
      own.length < SLOTS_OF_WORKSPACE
    );
  }

  take(job: Job): void {
    this.taken.set(job.id, job);
    this.lastTurns.set(job.lane + job.workspace_id, ++this.turn);
  }

  free(job: Job): void {
    this.taken.delete(job.id);
  }
}
