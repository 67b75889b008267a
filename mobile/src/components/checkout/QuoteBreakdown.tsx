import type { ReactElement } from 'react';
import { Card } from '../Card';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { PriceBreakdown } from './PriceBreakdown';
import type { Checkout } from './useCheckout';

export function QuoteBreakdown({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { quote, previousQuote, isQuoting } = checkout;
  if (quote && !isQuoting) return <PriceBreakdown price={quote} />;
  if (!isQuoting) return null;
  const outdatedQuote = quote ?? previousQuote;
  return (
    <SkeletonGroup>
      {outdatedQuote ? (
        <PriceBreakdown price={outdatedQuote} />
      ) : (
        <Card>
          <Skeleton width="55%" height={21} />
          <Skeleton width="70%" height={21} />
          <Skeleton width="45%" height={21} />
          <Skeleton height={36} />
        </Card>
      )}
    </SkeletonGroup>
  );
}
