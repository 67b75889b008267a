import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

const TINTS = {
  amber: '#6B4A32',
  brown: '#5A4636',
  teal: '#33504F',
  plum: '#54383F',
  red: '#6A313A',
  iris: '#6A6F94',
  green: '#3B5140',
  olive: '#5A5136',
  blue: '#364B63',
} as const;
export type Tint = keyof typeof TINTS;

/**
 * In pixels. Each is no larger than the largest size that the app requests for it, because
 * encoding is most of the seed's cost. The illustrations' own size is 256.
 */
const TILE_LAYOUTS = {
  thumbnail: { illustrationSize: 120, margin: 28 },
  product: { illustrationSize: 256, margin: 112 },
} as const;
export type TileLayout = keyof typeof TILE_LAYOUTS;

const LOGO_URL = new URL('../../../mobile/assets/logo.svg', import.meta.url);
const { resolve: resolveModule } = createRequire(import.meta.url);

/** The Fluent 3D set names each file by its emoji's code points. */
function resolveIllustration(emoji: string): string {
  const name = Array.from(emoji, (character) => character.codePointAt(0)?.toString(16)).join('-');
  return resolveModule(`@lobehub/fluent-emoji-3d/assets/${name}.webp`);
}

function encodeJpeg(image: Sharp): Promise<Buffer> {
  return image.jpeg({ quality: 96, chromaSubsampling: '4:4:4', optimiseCoding: false }).toBuffer();
}

export function composeTile(emoji: string, tint: Tint, layout: TileLayout): Promise<Buffer> {
  const { illustrationSize, margin } = TILE_LAYOUTS[layout];
  const background = TINTS[tint];
  return encodeJpeg(
    sharp(resolveIllustration(emoji))
      .flatten({ background })
      .resize(illustrationSize)
      .extend({ top: margin, right: margin, bottom: margin, left: margin, background }),
  );
}

async function createOverlay(
  emoji: string,
  side: number,
  left: number,
  top: number,
): Promise<OverlayOptions> {
  return {
    input: await sharp(resolveIllustration(emoji)).resize(side).png().toBuffer(),
    left,
    top,
  };
}

export type CoverEmojis = [left: string, center: string, right: string];

/** Three illustrations on a gradient, with the logo as a watermark. */
export async function composeCover(
  [left, center, right]: CoverEmojis,
  tint: Tint,
): Promise<Buffer> {
  const logoPath = / d="([^"]+)"/.exec(await readFile(LOGO_URL, 'utf8'))?.[1];
  const background = `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="375">
      <linearGradient id="shade" x2="1" y2="1">
        <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.42"/>
      </linearGradient>
      <radialGradient id="shadow">
        <stop stop-opacity="0.3"/><stop offset="1" stop-opacity="0"/>
      </radialGradient>
      <rect width="900" height="375" fill="${TINTS[tint]}"/>
      <rect width="900" height="375" fill="url(#shade)"/>
      <path d="${logoPath}" transform="translate(-150 -110) scale(6.6)" fill="none"
        stroke="white" stroke-opacity="0.09" stroke-width="1.5"/>
      <ellipse cx="455" cy="305" rx="190" ry="60" fill="url(#shadow)"/>
    </svg>`;
  const [gradient, ...overlays] = await Promise.all([
    sharp(Buffer.from(background))
      .removeAlpha()
      .linear(1.28)
      .png({ compressionLevel: 0 })
      .toBuffer(),
    createOverlay(left, 180, 110, 150),
    createOverlay(center, 290, 305, 42),
    createOverlay(right, 180, 615, 150),
  ]);
  return encodeJpeg(sharp(gradient).composite(overlays));
}
