/** Keeps a bank slip legible and its upload to a few hundred kilobytes. */
export const PHOTO_ENCODING = { maxDimension: 1600, quality: 0.7 } as const;
