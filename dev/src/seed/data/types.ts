import type { OptionGroup, ProviderInput, ServiceOfferInput } from '@wantaem/domain';
import type { CoverEmojis, Tint } from '../images.ts';

export interface ProviderSeed {
  profile: Omit<ProviderInput, 'type'>;
  rating: [average: number, count: number];
}

/** Here and below, `emoji` selects the illustration from which the image is composed. */
export type DishRow = [
  emoji: string,
  name: string,
  price: number,
  description: string,
  ...optionGroups: OptionGroup[],
];

export interface RestaurantSeed extends ProviderSeed {
  tint: Tint;
  cover: CoverEmojis;
  /** By section. */
  menu: Record<string, DishRow[]>;
}

export type ProductRow = [
  emoji: string,
  name: string,
  price: number,
  stock: number,
  description: string,
  ...variants: OptionGroup[],
];

export interface MerchantSeed extends ProviderSeed {
  tint: Tint;
  emoji: string;
  /** By category. */
  products: Record<string, ProductRow[]>;
}

export interface ProfessionalSeed extends ProviderSeed {
  tint: Tint;
  emoji: string;
  category: string;
  offers: (Omit<ServiceOfferInput, 'category'> & { emoji: string })[];
}
