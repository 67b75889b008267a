import type { Order, Service } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { radii } from '../../theme';
import type { IllustrationName } from '../illustrations';
import { RemoteImage } from '../RemoteImage';

export const SERVICE_ILLUSTRATIONS: Record<Service, IllustrationName> = {
  taxi: 'taxi',
  food: 'food',
  parcel: 'parcel',
  shop: 'shopping',
  service: 'tools',
};

export function OrderImage({ order, size }: { order: Order; size: number }): ReactElement {
  return (
    <RemoteImage
      imageUrl={order.imageUrl}
      size="small"
      fallback={SERVICE_ILLUSTRATIONS[order.service]}
      style={{ width: size, height: size, borderRadius: radii.image }}
    />
  );
}
