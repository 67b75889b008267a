import {
  roundHalfUp,
  type Coordinates,
  type Provider,
  type ProviderSummary,
} from '@wantaem/domain';
import { getImageUrl } from '../uploads/upload-urls.ts';
import type { ProviderRow } from './providers.tables.ts';

export type ProviderSummaryRow = Pick<
  ProviderRow,
  'id' | 'type' | 'name' | 'ratingSum' | 'ratingCount' | 'imageId'
>;

export function mapProviderSummary({
  id,
  type,
  name,
  ratingSum,
  ratingCount,
  imageId,
}: ProviderSummaryRow): ProviderSummary {
  const rating = ratingCount === 0 ? null : roundHalfUp(ratingSum / ratingCount, 1);
  return { id, type, name, rating, ratingCount, imageUrl: getImageUrl(imageId) };
}

export function getProviderPosition({
  lat,
  lng,
}: Pick<ProviderRow, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function mapProvider(row: ProviderRow): Provider {
  const { sequence, ratingSum, imageId, ...details } = row;
  return { ...details, ...mapProviderSummary(row) };
}
