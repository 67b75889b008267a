import type { CatalogItemInput, ServiceOfferInput } from '@wantaem/domain';
import type { ApiClient } from '../simulator/api-client.ts';
import { INTERNATIONAL_RESTAURANTS } from './data/international-restaurants.ts';
import { ISLAND_RESTAURANTS } from './data/island-restaurants.ts';
import { MERCHANTS } from './data/merchants.ts';
import { PROFESSIONALS } from './data/professionals.ts';
import type { MerchantSeed, ProfessionalSeed, RestaurantSeed } from './data/types.ts';
import { composeCover, composeTile, type TileLayout, type Tint } from './images.ts';
import { seedProvider } from './providers.ts';
import type { SeedContext } from './seed-context.ts';

const PRODUCT_TINTS: Tint[] = ['brown', 'teal', 'plum', 'iris', 'olive', 'green', 'blue'];

interface Listing {
  provider: ApiClient;
  input: CatalogItemInput | ServiceOfferInput;
  emoji: string;
  tint: Tint;
}

/** Creates the listings in order, because the API lists them by creation. */
async function createListings(
  path: string,
  listings: Listing[],
  layout: TileLayout,
): Promise<void> {
  for (const { provider, input, emoji, tint } of listings) {
    const [{ id }, image] = await Promise.all([
      provider.post<{ id: string }>(path, input),
      composeTile(emoji, tint, layout),
    ]);
    await provider.putImage(`${path}/${id}/image`, image);
  }
}

/** Takes one listing from each provider in turn. */
function interleaveListings(listingsByProvider: Listing[][]): Listing[] {
  return listingsByProvider
    .flatMap((listings) => [...listings.entries()])
    .sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex)
    .map(([, listing]) => listing);
}

async function seedRestaurant(context: SeedContext, restaurant: RestaurantSeed): Promise<void> {
  const { cover, tint, menu } = restaurant;
  const provider = await seedProvider(context, 'restaurant', restaurant);
  await provider.putImage('/provider/me/image', await composeCover(cover, tint));
  const listings = Object.entries(menu).flatMap(([category, dishes]) =>
    dishes.map(([emoji, name, price, description, ...optionGroups]) => {
      return { provider, emoji, tint, input: { name, price, description, category, optionGroups } };
    }),
  );
  await createListings('/provider/items', listings, 'thumbnail');
}

async function seedProviderWithLogo(
  context: SeedContext,
  type: 'merchant' | 'professional',
  seed: MerchantSeed | ProfessionalSeed,
): Promise<ApiClient> {
  const provider = await seedProvider(context, type, seed);
  const logo = await composeTile(seed.emoji, seed.tint, 'thumbnail');
  await provider.putImage('/provider/me/image', logo);
  return provider;
}

async function seedShop(context: SeedContext): Promise<void> {
  const listingsByMerchant = await Promise.all(
    MERCHANTS.map(async (merchant) => {
      const provider = await seedProviderWithLogo(context, 'merchant', merchant);
      return Object.entries(merchant.products).flatMap(([category, products]) =>
        products.map(([emoji, name, price, stock, description, ...optionGroups]) => {
          const input = { name, price, stock, description, category, optionGroups };
          return { provider, emoji, tint: merchant.tint, input };
        }),
      );
    }),
  );
  const listings = interleaveListings(listingsByMerchant).map((listing, index) => ({
    ...listing,
    tint: PRODUCT_TINTS[index % PRODUCT_TINTS.length] ?? listing.tint,
  }));
  // The shop shows the newest product first.
  await createListings('/provider/items', listings.reverse(), 'product');
}

async function seedHomeServices(context: SeedContext): Promise<void> {
  const listingsByProfessional = await Promise.all(
    PROFESSIONALS.map(async (professional) => {
      const { tint, category, offers } = professional;
      const provider = await seedProviderWithLogo(context, 'professional', professional);
      return offers.map(({ emoji, ...offer }) => ({
        provider,
        emoji,
        tint,
        input: { ...offer, category },
      }));
    }),
  );
  const listings = interleaveListings(listingsByProfessional);
  await createListings('/provider/offers', listings.reverse(), 'product');
}

export async function seedCatalog(context: SeedContext): Promise<void> {
  const restaurants = [...ISLAND_RESTAURANTS, ...INTERNATIONAL_RESTAURANTS];
  await Promise.all([
    seedShop(context),
    seedHomeServices(context),
    ...restaurants.map((restaurant) => seedRestaurant(context, restaurant)),
  ]);
}
