import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeBackend, getRouteNames, openScreen, pressButton } from './checkoutHarness';

async function typeAmount(text: string) {
  const { server } = await openScreen(createFakeBackend(), 'TopUp');
  await screen.findByText('Balance now');
  await fireEvent.changeText(screen.getByLabelText('Amount in VUV'), text);
  return server;
}

it.each(['3000', '3,000', '3.000', '3 000', 'VT 3000', '３０００'])(
  'requests 3000 for "%s"',
  async (text) => {
    const server = await typeAmount(text);
    await pressButton('Continue, 3,000 VUV');
    await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'BankTransfer']));
    expect(server.getRequests('POST /wallet/topups')[0].body).toEqual({ amount: 3000 });
  },
);

it.each([
  ['30.5', 'Vatu are whole numbers, with no decimals'],
  ['', 'Fill this in'],
  ['abc', 'Enter a number'],
  ['99', 'Enter an amount from 100 VUV to 200,000 VUV'],
  ['200001', 'Enter an amount from 100 VUV to 200,000 VUV'],
])('refuses "%s" with "%s"', async (text, expectedMessage) => {
  const server = await typeAmount(text);
  await pressButton('Continue');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests('POST /wallet/topups')).toEqual([]);
});
