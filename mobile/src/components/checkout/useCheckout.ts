import { hashKey, keepPreviousData } from '@tanstack/react-query';
import type { OrderInput, PaymentMethod, Quote, Service } from '@wantaem/domain';
import { useEffect } from 'react';
import type { ApiError } from '../../api/apiError';
import { useQuoteQuery } from '../../api/queries/checkout';
import { useWalletQuery } from '../../api/queries/wallet';
import { setPaymentMethod, useCheckoutStore } from '../../stores/checkoutStore';
import { findPaymentIssue, type PaymentIssue } from './paymentIssue';
import { useAttempt } from './useAttempt';

export interface Checkout {
  /** Undefined while the input is incomplete. */
  service: Service | undefined;
  /** The price of exactly the current input. */
  quote: Quote | undefined;
  /** The previous input's price while `quote` loads. It is for display and is never confirmed. */
  previousQuote: Quote | undefined;
  isQuoting: boolean;
  /** Defined while the quote has failed. */
  retryQuote: (() => void) | undefined;
  couponCode: string | null;
  paymentMethod: PaymentMethod;
  paymentIssue: PaymentIssue | null;
  /** Why the quote or the last placement failed. */
  error: ApiError | null;
  /** The total that the server refused with PRICE_CHANGED, until the customer responds. */
  refusedTotal: number | null;
  dismissPriceChange: () => void;
  canPlaceOrder: boolean;
  isPlacing: boolean;
  placeOrder: () => void;
}

/** Prices and places an order of any service. `orderInput` is null while it is incomplete. */
export function useCheckout(orderInput: OrderInput | null): Checkout {
  const service = orderInput?.service;
  const { data: wallet } = useWalletQuery();
  const preferences = useCheckoutStore();
  const couponCode = (service && preferences.couponCodes[service]) ?? null;
  const input = orderInput && { ...orderInput, couponCode };

  const quoteQuery = useQuoteQuery(input, { placeholderData: keepPreviousData });
  const isQuoting = quoteQuery.isFetching;
  const quote = quoteQuery.isSuccess && !quoteQuery.isPlaceholderData ? quoteQuery.data : undefined;
  const previousQuote = quoteQuery.isPlaceholderData && isQuoting ? quoteQuery.data : undefined;
  const displayedQuote = quote ?? previousQuote;
  const isCoveredByWallet = !!wallet?.balance && wallet.balance >= (displayedQuote?.total ?? 0);
  const paymentMethod = preferences.paymentMethod ?? (isCoveredByWallet ? 'wallet' : 'cash');

  const { sendRequest, isPending, isBlocked, failure, clearFailure } = useAttempt('order');
  // The order's own debit can reach the wallet before its response reaches the app.
  const paymentIssue =
    displayedQuote && wallet && !isPending
      ? findPaymentIssue(paymentMethod, displayedQuote.total, wallet)
      : null;

  const requestHash = hashKey([input, paymentMethod]);
  useEffect(clearFailure, [clearFailure, requestHash, paymentIssue?.code]);

  const canPlaceOrder = quote !== undefined && !isQuoting && !paymentIssue && !isBlocked;

  return {
    service,
    quote,
    previousQuote,
    isQuoting,
    retryQuote: quoteQuery.isError ? () => void quoteQuery.refetch() : undefined,
    couponCode,
    paymentMethod,
    paymentIssue,
    error: quoteQuery.error ?? failure?.error ?? null,
    refusedTotal: failure?.error.code === 'PRICE_CHANGED' ? failure.body.expectedTotal : null,
    dismissPriceChange: clearFailure,
    canPlaceOrder,
    isPlacing: isPending,
    placeOrder: () => {
      if (!input || !canPlaceOrder) return;
      // A default method would otherwise change with the order's own debit, or with a new price.
      setPaymentMethod(paymentMethod);
      // The quote omits a rejected coupon, so the order is exactly the one that was priced.
      sendRequest({
        ...input,
        couponCode: quote.couponCode,
        paymentMethod,
        expectedTotal: quote.total,
      });
    },
  };
}
