import {
  IMAGE_LIMITS,
  IMAGE_SIDES,
  fittedWithin,
  idTaken,
  refuseAsNoImage,
  refuseManyPixels,
  type ImageSize,
} from '@erp/domain';
import {once} from 'es-toolkit';
import type {Db} from './database/tables';
import type {WriteUnit} from './writes/unit';

/** JPEGs, which PDFs can hold too. */
export type PreparedImage = Record<ImageSize, Buffer>;

/** What a route declares that takes an image as its body. */
export const IMAGE_UPLOAD = {
  uploadLimit: IMAGE_LIMITS.bytes,
  uploadLine: 'images',
} as const;

const QUALITY: Record<ImageSize, number> = {full: 82, thumbnail: 72};

// Loaded on first use, so a shop without photos does not hold it in memory.
const loadSharp = once(async () => {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  // No reader of another format, such as SVG, ever sees a user's file.
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map(
      format => `VipsForeignLoad${format}Buffer`,
    ),
  });
  return sharp;
});

/**
 * Draws a request's body anew: upright, on white and in both sizes. Nothing but
 * its pixels is kept, so it no longer tells where or with what it was taken.
 */
export async function prepareImage(
  body: unknown,
  longestSide = IMAGE_SIDES.full,
): Promise<PreparedImage> {
  if (!Buffer.isBuffer(body) || body.length === 0) {
    return refuseAsNoImage();
  }
  const sharp = await loadSharp();
  const {autoOrient: upright} = await sharp(body, {limitInputPixels: false})
    .metadata()
    .catch(refuseAsNoImage);
  refuseManyPixels(upright, IMAGE_LIMITS);
  const draw = (from: Buffer, side: number, quality: number): Promise<Buffer> =>
    // Some phones write JPEGs that every viewer shows, but with a warning.
    sharp(from, {autoOrient: true, failOn: 'error'})
      .resize({...fittedWithin(upright, side), fit: 'fill'})
      .flatten({background: 'white'})
      .jpeg({quality})
      .toBuffer()
      .catch(refuseAsNoImage);
  const full = await draw(body, longestSide, QUALITY.full);
  return {
    full,
    thumbnail: await draw(full, IMAGE_SIDES.thumbnail, QUALITY.thumbnail),
  };
}

/** Stores it with the write's records, or not at all. What an id names never changes, so devices keep it. */
export async function storeImage(
  unit: WriteUnit,
  id: string,
  {full, thumbnail}: PreparedImage,
): Promise<void> {
  const db = await unit.transaction();
  const stored = await db
    .insertInto('images')
    .values({
      workspace_id: unit.workspace.id,
      id,
      thumbnail_jpeg: thumbnail,
      full_jpeg: full,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) {
    throw idTaken('photoId');
  }
}

export async function removeImages(
  unit: WriteUnit,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    const db = await unit.transaction();
    await db
      .deleteFrom('images')
      .where('workspace_id', '=', unit.workspace.id)
      .where('id', 'in', ids)
      .execute();
  }
}

export async function readImage(
  reader: Db,
  workspaceId: string,
  id: string,
  size: ImageSize = 'full',
): Promise<Buffer | undefined> {
  const row = await reader
    .selectFrom('images')
    .select(`${size}_jpeg as jpeg`)
    .where('workspace_id', '=', workspaceId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.jpeg;
}
