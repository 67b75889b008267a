import type { ReactElement } from 'react';
import { useProviderLines } from '../../../stores/cartStore';
import { Column } from '../../layout';
import { CartLineRow } from './CartLineRow';

export function CartLines({ providerId }: { providerId: string }): ReactElement {
  const lines = useProviderLines(providerId);
  return (
    <Column gap="lg">
      {lines.map((line) => (
        <CartLineRow key={line.id} line={line} />
      ))}
    </Column>
  );
}
