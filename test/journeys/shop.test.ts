import { createItem, createMerchant, NEARBY_HOME } from '../../backend/test/support/catalog.ts';
import {
  advanceOrder,
  createCustomer,
  expect,
  expectAccessible,
  test,
} from '../support/journey.ts';

const SIZE_GROUP = {
  name: 'Size',
  required: true,
  max: 1,
  options: [
    { name: 'Small', price: 0 },
    { name: 'Large', price: 200 },
  ],
};

test("checks out one merchant's lines, and returns a unit for a refund", async ({
  server,
  openApp,
}) => {
  const merchant = await createMerchant(server, { name: 'Ambrym Music', minShippingDays: 1 });
  await createItem(merchant, {
    name: 'Xylophone',
    price: 1000,
    stock: 3,
    optionGroups: [SIZE_GROUP],
  });
  await createItem(await createMerchant(server, { name: 'Suva Sound' }), {
    name: 'Mallets for xylophone',
    price: 400,
  });
  const customer = await createCustomer(server);
  await customer.post('/addresses', { ...NEARBY_HOME, label: 'Home' });
  const page = await openApp({ customer });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await getButton('Shop').click();
  await page.getByRole('searchbox').fill('zylophone');
  await getButton(/^Mallets/).click();
  await getButton('Add, 400 VUV').click();
  await getButton(/^Xylophone, 1,000 VUV, Local · 1–2 days/).click();
  await page.getByRole('radio', { name: 'Large' }).click();
  await getButton('Increase quantity').click();
  await getButton('Increase quantity').click();
  await expect(getButton('Increase quantity')).toBeDisabled();
  await expectAccessible(page);
  await getButton('Add, 3,600 VUV').click();
  await getButton('View cart · 4 items, 4,000 VUV').click();
  await getButton('Check out, 3,900 VUV').click();
  await getButton('Place order, 3,900 VUV').click();
  await expect(page.getByText(/^Expected by/)).toBeVisible();

  const [order] = (await customer.get('/orders')).items;
  await advanceOrder(merchant, order, 'completed');
  await getButton(/^Return items/).click();
  await page.getByRole('checkbox', { name: /^Xylophone/ }).click();
  await page.getByRole('radio', { name: 'Wrong size' }).click();
  await getButton('Request return, 1,200 VUV').click();
  await expect(page.getByText(/^Only unopened items/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'The items are unopened' }).click();
  await getButton('Request return, 1,200 VUV').click();
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();

  const [{ id }] = (await customer.get(`/orders/${order.id}/returns`)).items;
  await server.operator.post(`/operator/returns/${id}/approve`);
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await server.operator.post(`/operator/returns/${id}/refund`);
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();

  await getButton('Back').click();
  await expect(getButton('Wallet, 1,200 VUV')).toBeVisible();
  await getButton('Shop').click();
  await expect(getButton('View cart · 1 item, 400 VUV')).toBeVisible();
});
