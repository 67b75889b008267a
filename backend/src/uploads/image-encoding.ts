import { IMAGE_WIDTHS, imageSizeSchema, type ImageSize } from '@wantaem/domain';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../common/api-error.ts';

/** Admits the 50-megapixel cameras of inexpensive phones. Checked before decoding. */
const MAX_PIXEL_COUNT = 52_000_000;
/** Keeps the small print of a bank slip legible. */
const PHOTO_MAX_SIDE = 2000;

// Uploads are never processed twice, so libvips's cache would only hold memory.
sharp.cache(false);

export type EncodedImage = { size: ImageSize; content: Buffer }[];

/** The result is upright and, as sharp does by default, has no metadata. */
function scaleDown(upload: Buffer, maxSide: number): Sharp {
  return sharp(upload, {
    limitInputPixels: MAX_PIXEL_COUNT,
    failOn: 'error',
    autoOrient: true,
  }).resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
}

function throwInvalidImage(cause: unknown): never {
  throw new ApiError('INVALID_IMAGE', { cause });
}

export function encodePhoto(upload: Buffer): Promise<Buffer> {
  return scaleDown(upload, PHOTO_MAX_SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 78 })
    .toBuffer()
    .catch(throwInvalidImage);
}

export async function encodeImage(upload: Buffer): Promise<EncodedImage> {
  const encodedImage: EncodedImage = [];
  // One size at a time bounds the memory that a large upload takes.
  for (const size of imageSizeSchema.options) {
    const content = await scaleDown(upload, IMAGE_WIDTHS[size])
      .webp({ quality: 72 })
      .toBuffer()
      .catch(throwInvalidImage);
    encodedImage.push({ size, content });
  }
  return encodedImage;
}
