import type { CartService } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { radii } from '../../../theme';
import { RemoteImage } from '../../RemoteImage';

interface ItemImageProps {
  service: CartService;
  imageUrl: string | null;
  size: number;
}

/** Always the smallest file, so the menu, the item sheet and the cart share one download. */
export function ItemImage({ service, imageUrl, size }: ItemImageProps): ReactElement {
  return (
    <RemoteImage
      imageUrl={imageUrl}
      size="small"
      fallback={service === 'food' ? 'food' : 'shopping'}
      style={{ width: size, height: size, borderRadius: radii.image }}
    />
  );
}
