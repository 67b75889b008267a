import { fireEvent, screen } from '@testing-library/react-native';
import { renderOrder } from './renderOrder';

const CANCELLED = { status: 'cancelled', cancelCause: 'customer', cancelFee: 200 };

test.each([
  [
    'a partly refunded ride',
    { status: 'completed', paymentStatus: 'paid', refundedAmount: 500 },
    { 'Refunded to your wallet': '−500 VUV', 'Final cost': '520 VUV', 'Points earned': '+5' },
  ],
  [
    'a cancelled wallet ride',
    { ...CANCELLED, paymentMethod: 'wallet', paymentStatus: 'refunded', refundedAmount: 1020 },
    {
      'You paid · Wallet': '1,020 VUV',
      'Refunded to your wallet': '−1,020 VUV',
      'Final cost': '200 VUV',
    },
  ],
  [
    'a partly refunded fee',
    { ...CANCELLED, refundedFee: 150 },
    { 'Cancellation fee': '200 VUV', 'Fee refunded': '−150 VUV', 'Final cost': '50 VUV' },
  ],
])('itemises %s', async (_name, overrides, expectedRows) => {
  await renderOrder(overrides);
  for (const [label, value] of Object.entries(expectedRows)) {
    expect(screen.getByText(label).parent).toHaveTextContent(label + value);
  }
});

test.each([
  ['customer', /at your request/],
  ['operator', /support team/],
  ['payment_timeout', /did not arrive in time/],
  ['transfer_rejected', /could not accept your bank transfer/],
  ['provider_closed', /Kalo had closed/],
])('explains cancelCause %s and offers a next step', async (cancelCause, expectedMessage) => {
  await renderOrder({ status: 'cancelled', cancelCause });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('You were not charged.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Book again|Try again/ })).toBeEnabled();
});

test('shows the amount due when the wallet did not cover the fee', async () => {
  await renderOrder(CANCELLED, { routes: { 'GET /wallet': { balance: 0, amountDue: 200 } } });
  expect(await screen.findByText('200 VUV is due')).toBeOnTheScreen();
});

test('shares a free cancellation without presenting its total as charged', async () => {
  const { platform } = await renderOrder({ ...CANCELLED, cancelFee: 0 });
  await fireEvent.press(screen.getByRole('button', { name: 'Share receipt' }));
  expect(platform.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Price when ordered: 1,020\sVUV\s+You were not charged/),
  );
});
