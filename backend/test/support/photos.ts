import sharp from 'sharp';
import { createFileForm } from './api-client.ts';

export function createSmallImage() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
}

export async function createPhotoForm() {
  return createFileForm(await createSmallImage().jpeg().toBuffer());
}
