import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { OUTPUT_DIRECTORY } from './capture-session.ts';
import type { Pass } from './passes.ts';

const COLUMN_COUNT = 6;
const SCREENS_PER_SHEET = 12;
const GAP = 20;
const CAPTION_HEIGHT = 32;

const README_IMAGE_PATH = fileURLToPath(new URL('../../../docs/screens.webp', import.meta.url));

async function listScreenshots(directory: string) {
  const paths = await readdir(directory, { recursive: true });
  return paths.filter((path) => path.endsWith('.png')).sort();
}

function createCanvas(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 4, background } });
}

function createCaption(path: string, width: number) {
  const text = `<span foreground="white">${path.replace('.png', '')}</span>`;
  return { text: { text, font: 'sans 15', width, rgba: true } };
}

/** Tiles all screenshots of `pass` into contact-sheets/<pass>/<number>.png. */
export async function writeContactSheets({ name, viewport }: Pass) {
  const inputDirectory = join(OUTPUT_DIRECTORY, name);
  const sheetDirectory = join(OUTPUT_DIRECTORY, 'contact-sheets', name);
  await rm(sheetDirectory, { recursive: true, force: true });
  await mkdir(sheetDirectory, { recursive: true });

  const cellWidth = viewport.width + GAP;
  const cellHeight = viewport.height + CAPTION_HEIGHT;
  const remainingPaths = await listScreenshots(inputDirectory);
  for (let sheetNumber = 1; remainingPaths.length > 0; sheetNumber++) {
    const paths = remainingPaths.splice(0, SCREENS_PER_SHEET);
    const layers = paths.flatMap((path, index) => {
      const left = GAP + (index % COLUMN_COUNT) * cellWidth;
      const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
      return [
        { input: createCaption(path, viewport.width), left, top: top + 10 },
        { input: join(inputDirectory, path), left, top: top + CAPTION_HEIGHT },
      ];
    });
    const rowCount = Math.ceil(paths.length / COLUMN_COUNT);
    await createCanvas(COLUMN_COUNT * cellWidth + GAP, rowCount * cellHeight + GAP, '#55575c')
      .composite(layers)
      .toFile(join(sheetDirectory, `${String(sheetNumber).padStart(2, '0')}.png`));
  }
}

/** Writes the screenshots of one group as a row with rounded corners. */
export async function writeReadmeImage({ name, viewport }: Pass, groupName: string) {
  const { width, height } = viewport;
  const directory = join(OUTPUT_DIRECTORY, name, groupName);
  const createFrame = (attributes: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}">
        <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="40" ${attributes}/>
      </svg>`,
    );
  const layers = await Promise.all(
    (await listScreenshots(directory)).map(async (path, index) => ({
      input: await sharp(join(directory, path))
        .composite([
          { input: createFrame('fill="black"'), blend: 'dest-in' },
          { input: createFrame('fill="none" stroke="#43454a" stroke-width="2"') },
        ])
        .toBuffer(),
      left: index * (width + GAP),
      top: 0,
    })),
  );
  await createCanvas(layers.length * (width + GAP) - GAP, height, 'transparent')
    .composite(layers)
    .webp({ quality: 88, smartSubsample: true })
    .toFile(README_IMAGE_PATH);
}
