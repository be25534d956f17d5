import {IMAGE_SIZES, type ImageSize} from '@erp/domain';
import type {Reader} from '../database/query';
import {plain} from '../database/statements';
import type {Statement} from '../platform';

interface ImageRow {
  position: number;
  id: string;
  /** A `data:` URI, which a screen shows as it is. */
  uri: string;
}

declare module '../database/tables' {
  interface DeviceTables {
    full_images: ImageRow;
    thumbnail_images: ImageRow;
  }
}

const MOST_KEPT: Record<ImageSize, number> = {full: 100, thumbnail: 10_000};

/** The device holds the only copy of an image that a pending change names. */
function dropSent(size: ImageSize, condition = 'true'): Statement {
  return plain(`delete from ${size}_images where ${condition} and not exists (
    select 1 from pending_changes where instr(data, ${size}_images.id))`);
}

export function keepImage(
  id: string,
  size: ImageSize,
  uri: string,
): Statement[] {
  return [
    {
      sql: `insert or ignore into ${size}_images (id, uri) values (?, ?)`,
      parameters: [id, uri],
    },
    dropSent(
      size,
      `position <= (select max(position) from ${size}_images) - ${MOST_KEPT[size]}`,
    ),
  ];
}

export function forgetImages(): Statement[] {
  return IMAGE_SIZES.map(size => dropSent(size));
}

export async function keptImage(
  {db}: Reader,
  id: string,
  size: ImageSize,
): Promise<string | undefined> {
  const row = await db
    .selectFrom(`${size}_images`)
    .select('uri')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.uri;
}
