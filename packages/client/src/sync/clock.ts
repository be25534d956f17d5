// Counts and movements from different devices are ordered by time, so every device keeps to the server's.
import type {Instant} from '@erp/domain';
import {clamp} from 'es-toolkit';
import type {LocalDatabase} from '../database/local-database';
import type {Reader} from '../database/query';

declare module '../database/tables' {
  interface DeviceTables {
    /** One row: how far the server's clock was ahead of this device's. */
    server_clock: {ahead_ms: number};
  }
}

let lastStamp = {deviceMs: 0, aheadMs: 0};

async function serverAheadMs({db}: Reader): Promise<number> {
  const row = await db
    .selectFrom('server_clock')
    .select('ahead_ms')
    .executeTakeFirstOrThrow();
  return row.ahead_ms;
}

/**
 * The server read its clock at some time between the request and its answer.
 * The known difference changes only as far as that proves it wrong, so a slow answer does no harm.
 */
export async function noteServerTime(
  local: LocalDatabase,
  serverTime: Instant,
  askedAtMs: number,
): Promise<void> {
  const least = Date.parse(serverTime) - Date.now();
  const most = Date.parse(serverTime) - askedAtMs;
  const known = await serverAheadMs(local);
  const aheadMs = clamp(known, least, most);
  if (aheadMs !== known) {
    const sql = 'update server_clock set ahead_ms = ?';
    await local.write({statements: [{sql, parameters: [aheadMs]}]});
  }
}

/** The server's time, as well as it is known. No two commands share a stamp, so they keep their order. */
export async function nextStamp(reader: Reader): Promise<Instant> {
  const aheadMs = await serverAheadMs(reader);
  const earliest = aheadMs === lastStamp.aheadMs ? lastStamp.deviceMs + 1 : 0;
  lastStamp = {deviceMs: Math.max(Date.now(), earliest), aheadMs};
  return new Date(lastStamp.deviceMs + aheadMs).toISOString();
}
