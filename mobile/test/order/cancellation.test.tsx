import { act, fireEvent, screen } from '@testing-library/react-native';
import { getSocket } from '../support/fakeSocket';
import { renderOrder } from './renderOrder';

async function openCancellation(overrides, balance = 0) {
  await renderOrder(overrides, { routes: { 'GET /wallet': { balance, amountDue: 0 } } });
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
}

afterEach(() => jest.useRealTimers());

const PARTLY_PAID = {
  status: 'awaiting_payment',
  paymentMethod: 'bank',
  paymentStatus: 'pending',
  bankTransfer: { id: 'transfer-1', amount: 1020, receivedAmount: 400 },
};

test.each([
  ['a paid order', { paymentStatus: 'paid' }, 0, 'Back to your wallet now', '820 VUV'],
  ['a partly paid transfer', PARTLY_PAID, 0, 'Back to your wallet now', '400 VUV'],
  ['a cash order with balance 200', {}, 200, 'From your wallet now', '200 VUV'],
  ['a cash order with balance 199', {}, 199, 'Added to your amount due', '200 VUV'],
])('states the effect of cancelling %s', async (_name, overrides, balance, label, amount) => {
  await openCancellation(overrides, balance);
  expect((await screen.findByText(label)).parent).toHaveTextContent(label + amount);
});

test('withdraws the confirmation when the trip starts while the sheet is open', async () => {
  await openCancellation({});
  const event = { orderId: 'order-1', status: 'on_trip', version: 4, etaMinutes: 12 };
  await act(async () => getSocket().receiveEvent('status', event));

  expect(await screen.findByText('It is too late to cancel')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
});

test('ignores the second press of a double tap on Cancel', async () => {
  jest.useFakeTimers();
  await openCancellation({});
  const getConfirmButton = () => screen.getByRole('button', { name: 'Cancel and pay 200 VUV' });

  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(getConfirmButton()).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(getConfirmButton()).toBeEnabled();
});
