import type { Order, Service } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { radii } from '../../theme';
import { Illustration } from '../Illustration';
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
  const illustration = SERVICE_ILLUSTRATIONS[order.service];
  if (!order.imageUrl) return <Illustration name={illustration} size={size} />;
  return (
    <RemoteImage
      imageUrl={order.imageUrl}
      size="small"
      fallback={illustration}
      style={{ width: size, height: size, borderRadius: radii.image }}
    />
  );
}
