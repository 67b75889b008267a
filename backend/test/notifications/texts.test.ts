import {
  LANGUAGES,
  ORDER_STATUSES,
  orderSchema,
  SERVICES,
  walletTransactionReasonSchema,
  type Language,
} from '@wantaem/domain';
import { expect, test } from 'vitest';
import type { NotificationContent } from '../../src/notifications/notification-content.ts';
import { mapNotification } from '../../src/notifications/notification.mapper.ts';

const ORDER = { orderId: 'order', orderNumber: '777', service: 'shop' } as const;
const STATUS = { ...ORDER, kind: 'order_status', cancelCause: null, providerName: 'P888' } as const;

const ALL_CONTENTS: NotificationContent[] = [
  ...SERVICES.flatMap((service): NotificationContent[] => [
    ...ORDER_STATUSES.map((status) => ({ ...STATUS, service, status })),
    { ...ORDER, service, kind: 'provider_nearby', destination: 'pickup' },
    { ...ORDER, service, kind: 'provider_nearby', destination: 'dropoff' },
  ]),
  ...orderSchema.shape.cancelCause
    .unwrap()
    .options.map((cancelCause) => ({ ...STATUS, status: 'cancelled' as const, cancelCause })),
  ...(['approved', 'rejected', 'refunded'] as const).map((status) => ({
    ...ORDER,
    kind: 'return_status' as const,
    status,
  })),
  ...walletTransactionReasonSchema.options.flatMap((reason) =>
    [500, -500].map((amount) => ({
      kind: 'wallet_transaction' as const,
      reason,
      amount,
      balance: 0,
    })),
  ),
  { kind: 'amount_due', amountDue: 200 },
  { kind: 'transfer_partial', bankTransferId: 'transfer', remainingAmount: 300 },
  { kind: 'transfer_rejected', bankTransferId: 'transfer', amount: 400 },
  { kind: 'support_reply', ticketId: 'ticket', orderNumber: '777' },
];

function renderContent(content: NotificationContent, language: Language = 'en') {
  return mapNotification({ id: 'id', content, isRead: false, createdAt: '' }, language);
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every notification is translated into %s with the values of its English text',
  (language) => {
    for (const content of ALL_CONTENTS) {
      const [english, translated] = [renderContent(content), renderContent(content, language)];
      expect(english.title + english.body + translated.title + translated.body).not.toMatch(/[{}]/);
      expect(translated.title).not.toBe(english.title);
      expect(translated.body).not.toBe(english.body);
      expect(translated.body.match(/\d+/g)?.sort()).toEqual(english.body.match(/\d+/g)?.sort());
    }
  },
);

test('describes a status in the terms of its service', () => {
  const titles = SERVICES.map(
    (service) => renderContent({ ...STATUS, service, status: 'completed' }).title,
  );
  expect(titles).toEqual([
    'You have arrived',
    'Food delivered',
    'Parcel delivered',
    'Order delivered',
    'Job finished',
  ]);
});

test("inserts a provider's name literally", () => {
  const content = { ...STATUS, status: 'accepted', providerName: '$& {order}' } as const;
  expect(renderContent(content).body).toBe('$& {order} accepted your order.');
});
