import { act, fireEvent, screen } from '@testing-library/react-native';
import { PORT_VILA, sumBy } from '@wantaem/domain';
import { CartCheckout } from '../../src/components/catalog';
import * as stepperModule from '../../src/components/QuantityStepper';
import * as screenModule from '../../src/components/Screen';
import { addCartLine, useCartProviders } from '../../src/stores/cartStore';
import { createErrorResponse } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { createItem, createLine, MERCHANT, RESTAURANT } from './fixtures';

function createQuote({ body }) {
  const subtotal = sumBy(body.items, ({ qty }) => qty * 500);
  return {
    subtotal,
    deliveryFee: 200,
    discount: 0,
    total: subtotal + 200,
    priceLines: [],
    items: [],
  };
}

function createMenuRoute(items, restaurant = { isOpen: true }) {
  return { [`GET /restaurants/${RESTAURANT.id}/menu`]: { restaurant, items } };
}

async function renderCheckout(lines, routes) {
  function CheckoutScreen() {
    const [provider] = useCartProviders(lines[0].provider.service);
    return provider ? <CartCheckout provider={provider} /> : null;
  }
  await renderScreen(CheckoutScreen, {
    routes: {
      'GET /addresses': { items: [{ id: 'home', label: 'Home', text: 'Nambatu', ...PORT_VILA }] },
      'GET /wallet': { balance: 0, amountDue: 0 },
      'POST /quotes': createQuote,
      ...routes,
    },
  });
  await act(async () => lines.forEach(addCartLine));
}

afterEach(() => jest.restoreAllMocks());

it('re-renders only the changed line and the totals on a quantity change', async () => {
  const stepperSpy = jest.spyOn(stepperModule, 'QuantityStepper');
  const screenSpy = jest.spyOn(screenModule, 'Screen');
  const names = ['Curry', 'Soup', 'Pie'];
  await renderCheckout(
    names.map((name) => createLine(name)),
    createMenuRoute(names.map((name) => createItem(name))),
  );
  await screen.findByRole('button', { name: 'Place order, 1,700 VUV' });
  await screen.findByRole('button', { name: /^Pie/, disabled: false });
  stepperSpy.mockClear();
  screenSpy.mockClear();

  await fireEvent.press(screen.getByRole('button', { name: 'Increase Soup' }));
  await screen.findByRole('button', { name: 'Place order, 2,200 VUV' });

  expect(stepperSpy.mock.calls.map(([props]) => props.label)).toEqual(['Soup']);
  expect(screenSpy).not.toHaveBeenCalled();
});

it.each([
  ['Curry is no longer available.', createMenuRoute([createItem('Curry', { stock: 0 })])],
  [
    'The choices for Curry have changed.',
    createMenuRoute([
      createItem('Curry', {
        optionGroups: [{ name: 'Side', required: true, max: 1, options: [] }],
      }),
    ]),
  ],
  ['Not taking orders right now', createMenuRoute([createItem('Curry')], { isOpen: false })],
])('blocks the order with "%s"', async (message, routes) => {
  await renderCheckout([createLine('Curry')], routes);
  await screen.findByText(message);
  expect(
    await screen.findByRole('button', { name: 'Place order, 700 VUV', busy: false }),
  ).toBeDisabled();
});

it('unblocks the order when the quantity is lowered to the stock', async () => {
  const product = createItem('Drum', { stock: 2, merchant: { isOpen: true } });
  await renderCheckout([createLine('Drum', { qty: 5 }, MERCHANT)], {
    'GET /products/Drum': product,
  });
  await screen.findByText('Drum: only 2 left. Lower the quantity.');
  await fireEvent.press(screen.getByRole('button', { name: 'Decrease Drum' }));
  expect(
    await screen.findByRole('button', { name: 'Place order, 1,200 VUV', busy: false }),
  ).toBeEnabled();
});

it('names a product that returns 404', async () => {
  await renderCheckout([createLine('Drum', {}, MERCHANT)], {});
  expect(await screen.findByText('Drum is no longer available.')).toBeOnTheScreen();
});

it('names the restaurant when no road leads to the address', async () => {
  await renderCheckout([createLine('Curry')], {
    ...createMenuRoute([createItem('Curry')]),
    'POST /quotes': createErrorResponse('NO_ROUTE'),
  });
  await screen.findByText('Reef Canteen does not deliver to this address.');
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

it('removes a line of 99 units from its sheet', async () => {
  await renderCheckout(
    [createLine('Curry', { qty: 99 }), createLine('Soup')],
    createMenuRoute([createItem('Curry'), createItem('Soup')]),
  );
  await fireEvent.press(await screen.findByRole('button', { name: /^Curry/, disabled: false }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Remove from cart' }));
  expect(await screen.findByRole('button', { name: 'Place order, 700 VUV' })).toBeOnTheScreen();
});
