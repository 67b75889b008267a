import type { Page } from 'playwright-core';
import { createItem, createRestaurant, NEARBY_HOME } from '../../backend/test/support/catalog.ts';
import {
  advanceOrder,
  createCustomer,
  createProvider,
  creditWallet,
  expect,
  expectAccessible,
  test,
} from '../support/journey.ts';

const OPTION_GROUPS = [
  {
    name: 'Side',
    required: true,
    max: 1,
    options: [
      { name: 'Rice', price: 0 },
      { name: 'Manioc chips', price: 150 },
    ],
  },
  {
    name: 'Extras',
    required: false,
    max: 2,
    options: ['Chilli', 'Lime', 'Egg'].map((name) => ({ name, price: 50 })),
  },
];

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openMenu(page: Page, searchText: string, restaurantName: RegExp) {
  await getButton(page, 'Food').click();
  await page.getByRole('searchbox').fill(searchText);
  await getButton(page, restaurantName).click();
}

test('orders a dish from search to receipt, and orders it again', async ({ server, openApp }) => {
  const restaurant = await createRestaurant(server, { name: 'Reef Canteen' });
  for (let index = 1; index <= 30; index++) {
    await createItem(restaurant, { name: `Starter ${index}`, category: 'Starters' });
  }
  await createItem(restaurant, {
    name: 'Wahoo à la crème',
    price: 700,
    category: 'Mains',
    optionGroups: OPTION_GROUPS,
  });
  await createItem(restaurant, { name: 'Pawpaw tart', category: 'Desserts' });
  const customer = await createCustomer(server);
  await customer.post('/addresses', { ...NEARBY_HOME, label: 'Home' });
  await creditWallet(server.operator, customer, 5000);
  const page = await openApp({ customer });

  await openMenu(page, 'whaoo creme', /^Reef Canteen.*Wahoo à la crème.*200 VUV delivery/);
  await expect(getButton(page, /^Wahoo/)).toBeVisible();
  // The dessert is too far down the virtualised menu to be rendered before the jump.
  await page.getByRole('radio', { name: 'Desserts' }).click();
  await expect(getButton(page, /^Pawpaw tart/)).toBeVisible();
  await page.getByRole('radio', { name: 'Your search' }).click();
  await expect(getButton(page, /^Wahoo/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Wahoo/).click();
  await getButton(page, 'Add, 700 VUV').click();
  await expect(page.getByRole('radiogroup', { name: 'Side' })).toContainText(
    'Choose 1 to continue',
  );
  await page.getByRole('radio', { name: 'Rice' }).click();
  await page.getByRole('checkbox', { name: 'Chilli' }).click();
  await page.getByRole('checkbox', { name: 'Lime' }).click();
  await expect(page.getByRole('checkbox', { name: 'Egg' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Note for the kitchen' }).fill('No onion');
  await expectAccessible(page);
  await getButton(page, 'Add, 800 VUV').click();
  await expect(getButton(page, /^View cart/)).toBeVisible();

  await page.reload();
  await getButton(page, 'Food').click();
  await getButton(page, 'View cart · 1 item, 800 VUV').click();
  await getButton(page, /^Wahoo/).click();
  await page.getByRole('radio', { name: 'Manioc chips' }).click();
  await getButton(page, 'Save, 950 VUV').click();
  await getButton(page, /^Increase Wahoo/).click();
  await expect(getButton(page, 'Place order, 2,100 VUV')).toBeEnabled();
  await expectAccessible(page);
  await getButton(page, 'Place order, 2,100 VUV').click();
  await expect(page.getByRole('heading', { name: 'Waiting for the restaurant' })).toBeVisible();

  const [order] = (await customer.get('/orders')).items;
  expect(order).toMatchObject({
    total: 2100,
    paymentStatus: 'paid',
    items: [{ qty: 2, unitPrice: 950, note: 'No onion' }],
  });
  const preparedOrder = await advanceOrder(restaurant, order, 'preparing');
  const courier = await createProvider(server, { type: 'driver', name: 'Willie Tari' });
  await courier.post(`/provider/orders/${order.id}/claim`);
  const dispatchedOrder = await advanceOrder(courier, preparedOrder, 'on_the_way');
  await expect(page.getByRole('heading', { name: 'Your food is on the way' })).toBeVisible();
  await expect(page.getByText('Willie Tari')).toBeVisible();
  await advanceOrder(courier, dispatchedOrder, 'completed');
  await expect(page.getByRole('heading', { name: 'Food delivered' })).toBeVisible();
  await expect(page.getByText('2,100 VUV')).toBeVisible();

  await getButton(page, 'Order again').click();
  await expect(getButton(page, 'Place order, 2,100 VUV')).toBeEnabled();
});

test('names the lines that became unavailable or changed price during checkout', async ({
  server,
  openApp,
}) => {
  const restaurant = await createRestaurant(server, { name: 'Wharf Diner' });
  const soup = await createItem(restaurant, { name: 'Taro soup', price: 500 });
  const pie = await createItem(restaurant, { name: 'Banana pie', price: 300 });
  const customer = await createCustomer(server);
  await customer.post('/addresses', { ...NEARBY_HOME, label: 'Home' });
  const page = await openApp({ customer });
  await openMenu(page, 'taro soup', /^Wharf Diner.*Taro soup/);
  for (const name of [/^Taro soup/, /^Banana pie/]) {
    await getButton(page, name).click();
    await getButton(page, /^Add,/).click();
    await expect(page.getByRole('dialog')).not.toBeVisible();
  }
  await getButton(page, /^View cart · 2 items/).click();
  await expect(getButton(page, 'Place order, 1,000 VUV')).toBeEnabled();

  // Each change happens while the order is in flight, so the app cannot have learnt of it earlier.
  const changeBeforeNextOrder = (id: string, changes: object) =>
    page.route(
      '**/orders',
      async (route) => {
        await restaurant.patch(`/provider/items/${id}`, changes);
        await route.continue();
      },
      { times: 1 },
    );

  await changeBeforeNextOrder(pie.id, { active: false });
  await getButton(page, 'Place order, 1,000 VUV').click();
  await expect(page.getByText('Banana pie is no longer available.')).toBeVisible();
  await expect(getButton(page, /^Place order/)).toBeDisabled();
  await getButton(page, 'Remove').click();

  await changeBeforeNextOrder(soup.id, { price: 550 });
  await getButton(page, 'Place order, 700 VUV').click();
  await expect(page.getByText('Taro soup now costs 550 VUV. It was 500 VUV.')).toBeVisible();
  expect((await customer.get('/orders')).items).toEqual([]);
  await getButton(page, 'Order for 750 VUV').click();
  await expect(page.getByRole('heading', { name: 'Waiting for the restaurant' })).toBeVisible();
  expect((await customer.get('/orders')).items).toMatchObject([
    { total: 750, items: [{ name: 'Taro soup' }] },
  ]);
});
