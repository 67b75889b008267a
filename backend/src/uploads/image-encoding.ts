import { imageSizeSchema, type ImageSize } from '@wantaem/domain';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../common/api-error.ts';

/** Admits the 50-megapixel cameras of inexpensive phones. Checked before decoding. */
const MAX_PIXEL_COUNT = 52_000_000;
/** Keeps the small print of a bank slip legible. */
const PHOTO_VARIANT: Variant = { width: 2000, height: 2000, fit: 'inside', quality: 78 };

// Uploads are never processed twice, so libvips's cache would only hold memory.
sharp.cache(false);

export type EncodedImage = { size: ImageSize; content: Buffer }[];

interface Variant {
  width: number;
  height: number;
  /** `cover` crops to `width` by `height`. */
  fit: 'cover' | 'inside';
  quality: number;
}

/** Pixels that the app would crop away are not sent: it shows thumbnails square, covers at 2.4:1. */
const ITEM_VARIANTS: Record<ImageSize, Variant> = {
  small: { width: 176, height: 176, fit: 'cover', quality: 60 },
  medium: { width: 480, height: 480, fit: 'inside', quality: 72 },
  large: { width: 900, height: 900, fit: 'inside', quality: 72 },
};
const VARIANTS = {
  item: ITEM_VARIANTS,
  cover: { ...ITEM_VARIANTS, large: { width: 840, height: 350, fit: 'cover', quality: 60 } },
} as const;

/** The result is upright and, as sharp does by default, has no metadata. */
function decodeUpload(upload: Buffer): Sharp {
  return sharp(upload, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error', autoOrient: true });
}

function scaleDown(upload: Buffer, { width, height, fit }: Variant): Sharp {
  return decodeUpload(upload).resize(width, height, { fit, withoutEnlargement: true });
}

function throwInvalidImage(cause: unknown): never {
  throw new ApiError('INVALID_IMAGE', { cause });
}

export function encodePhoto(upload: Buffer): Promise<Buffer> {
  return scaleDown(upload, PHOTO_VARIANT)
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_VARIANT.quality })
    .toBuffer()
    .catch(throwInvalidImage);
}

function encodeWebp(upload: Buffer, variant: Variant): Promise<Buffer> {
  return scaleDown(upload, variant)
    .webp({ quality: variant.quality })
    .toBuffer()
    .catch(throwInvalidImage);
}

export async function encodeImage(
  upload: Buffer,
  kind: keyof typeof VARIANTS = 'item',
): Promise<EncodedImage> {
  const { autoOrient: source } = await decodeUpload(upload).metadata().catch(throwInvalidImage);
  const encodedImage: EncodedImage = [];
  let unscaledContent: Buffer | undefined;
  // One size at a time bounds the memory that a large upload takes.
  for (const size of imageSizeSchema.options) {
    const variant = VARIANTS[kind][size];
    const content =
      source.width <= variant.width && source.height <= variant.height
        ? (unscaledContent ??= await encodeWebp(upload, variant))
        : await encodeWebp(upload, variant);
    encodedImage.push({ size, content });
  }
  return encodedImage;
}
