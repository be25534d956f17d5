import {Refusal} from './refusal';

export const MEGABYTE = 1024 * 1024;

export interface ImageLimits {
  bytes: number;
  megapixels: number;
}

/** What the server takes. */
export const IMAGE_LIMITS: ImageLimits = {bytes: 5 * MEGABYTE, megapixels: 25};
/** What a device takes, to make it smaller before it is sent. */
export const PICKED_IMAGE_LIMITS: ImageLimits = {
  bytes: 40 * MEGABYTE,
  megapixels: 65,
};
const LONGEST_SIDE = 20_000;

export const IMAGE_SIZES = ['full', 'thumbnail'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** The longer side of each size, in pixels. */
export const IMAGE_SIDES: Record<ImageSize, number> = {
  full: 1600,
  thumbnail: 240,
};

export interface Dimensions {
  width: number;
  height: number;
}

/** The same shape within a square of that side, and never larger than it was. */
export function fittedWithin(
  {width, height}: Dimensions,
  side: number,
): Dimensions {
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number): number =>
    Math.max(1, Math.round(length * scale));
  return {width: scaled(width), height: scaled(height)};
}

export function refuseAsNoImage(): never {
  throw new Refusal('INVALID', {
    en: 'This file is not a JPEG, PNG or WebP image, or it is damaged',
    tr: 'Bu dosya JPEG, PNG ya da WebP görseli değil veya bozuk',
  });
}

export function refuseManyBytes(bytes: number, limits: ImageLimits): void {
  if (bytes > limits.bytes) {
    throw new Refusal('TOO_LARGE', {
      en: `The image is larger than ${limits.bytes / MEGABYTE} MB`,
      tr: `Görsel ${limits.bytes / MEGABYTE} MB sınırından büyük`,
    });
  }
}

export function refuseManyPixels(
  {width, height}: Dimensions,
  {megapixels}: ImageLimits,
): void {
  if (
    width * height > megapixels * 1e6 ||
    Math.max(width, height) > LONGEST_SIDE
  ) {
    throw new Refusal('TOO_LARGE', {
      en: `The image is ${width} × ${height} pixels. The most is ${megapixels} megapixels, and ${LONGEST_SIDE} pixels a side`,
      tr: `Görsel ${width} × ${height} piksel. En fazla ${megapixels} megapiksel, bir kenarı da ${LONGEST_SIDE} piksel olabilir`,
    });
  }
}
