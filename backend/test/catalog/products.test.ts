import { productSchema } from '@wantaem/domain';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createCustomer, createProvider, type Customer, type Provider } from '../support/actors.ts';
import { createFileForm } from '../support/api-client.ts';
import { createItem, createMerchant, createRestaurant } from '../support/catalog.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let customer: Customer;
let merchant: Provider;

/** Follows the cursor one item at a time, so that each case also tests pagination. */
async function listNames(query: Record<string, string> = {}): Promise<string[]> {
  const { items, nextCursor } = await customer.get(
    `/products?limit=1&${new URLSearchParams(query)}`,
  );
  const laterNames = nextCursor ? await listNames({ ...query, cursor: nextCursor }) : [];
  return [...items.map(({ name }) => name), ...laterNames];
}

beforeAll(async () => {
  customer = await createCustomer(server);
  merchant = await createMerchant(server, { phone: '+6785550111', isOverseas: true });
  await createItem(merchant, { name: 'Rice 5 kg', category: 'Groceries' });
  await createItem(merchant, {
    name: 'Café beans',
    category: 'groceries',
    description: 'Roasted on Tanna, unlike rice',
  });
  await createItem(merchant, { name: 'Rice cooker', category: 'Tech' });
  await createItem(merchant, { name: 'Headphones', category: 'Tech' });
  await createItem(merchant, { name: 'Rice paper', category: 'Crafts', active: false });
  await createItem(await createRestaurant(server), { name: 'Fried rice', category: 'Mains' });
});

describe('GET /products', () => {
  it.each([
    [{}, ['Headphones', 'Rice cooker', 'Café beans', 'Rice 5 kg']],
    [{ category: 'GROCERIES' }, ['Café beans', 'Rice 5 kg']],
    [{ q: 'rice' }, ['Rice cooker', 'Rice 5 kg']],
    [{ q: 'rice', category: 'Tech' }, ['Rice cooker']],
    [{ q: 'cook RI' }, ['Rice cooker']],
    [{ q: 'cafe' }, ['Café beans']],
    [{ q: 'tanna' }, ['Café beans']],
    [{ q: 'rcie' }, ['Rice cooker', 'Rice 5 kg']],
    [{ q: 'hedphone' }, ['Headphones']],
    [{ q: 'bicycle' }, []],
    [{ q: '_' }, []],
  ])('lists the active products for %j', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('lists each category of an active product once', async () => {
    expect((await customer.get('/products/categories')).items).toEqual(['Groceries', 'Tech']);
  });

  it("returns a product with its merchant's public fields only", async () => {
    const { id } = await createItem(merchant, { stock: 3 });
    const product = await customer.get(`/products/${id}`);
    expect(productSchema.parse(product)).toEqual(product);
    expect(product).toMatchObject({ stock: 3, merchant: { shippingFee: 300, isOverseas: true } });
    await merchant.patch(`/provider/items/${id}`, { active: false });
    await expect(customer.get(`/products/${id}`)).rejects.toMatchObject({ statusCode: 404 });
  });
});

describe('provider routes', () => {
  it('keeps omitted fields and updates the search terms on PATCH', async () => {
    const item = await createItem(merchant, { name: 'Lantern', description: 'Solar', stock: 4 });
    expect(await merchant.patch(`/provider/items/${item.id}`, { name: 'Torch' })).toEqual({
      ...item,
      name: 'Torch',
    });
    expect(await listNames({ q: 'solar torch' })).toEqual(['Torch']);
    expect(await listNames({ q: 'lantern' })).toEqual([]);
  });

  it('confines a provider to its own items, inactive ones included', async () => {
    const otherMerchant = await createMerchant(server);
    const item = await createItem(otherMerchant, { active: false });
    expect((await otherMerchant.get('/provider/items')).items).toEqual([item]);
    await expect(merchant.patch(`/provider/items/${item.id}`, { price: 1 })).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('returns 403 when a driver creates an item', async () => {
    const driver = await createProvider(server, { type: 'driver' });
    await expect(createItem(driver)).rejects.toMatchObject({ statusCode: 403 });
  });

  it('serves item images and covers in the requested size, at a new URL after each upload', async () => {
    const { id } = await createItem(merchant);
    const upload = await sharp({
      create: { width: 1200, height: 800, channels: 3, background: 'teal' },
    })
      .png()
      .toBuffer();
    for (const [path, large] of [
      [`/provider/items/${id}/image`, [900, 600]],
      ['/provider/me/image', [840, 350]],
    ] as const) {
      const previous = await merchant.put(path, createFileForm(upload));
      const { imageUrl } = await merchant.put(path, createFileForm(upload));
      expect(imageUrl).not.toBe(previous.imageUrl);
      const expectedSizes = { small: [176, 176], medium: [480, 320], large };
      for (const [size, [width, height]] of Object.entries(expectedSizes)) {
        const { body, headers } = await server.anonymous.request('GET', `${imageUrl}?size=${size}`);
        expect(headers.get('Cache-Control')).toContain('immutable');
        expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width, height });
      }
    }
  });
});
