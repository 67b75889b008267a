import * as z from 'zod';
import {
  amountSchema,
  coordinatesParamSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  searchTextSchema,
  timestampSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';
import { providerSchema, providerSummarySchema } from './providers.ts';

/** An `imageUrl` is a path that takes one of these as `?size=`. */
export const imageSizeSchema = z.enum(['small', 'medium', 'large']);
export type ImageSize = z.infer<typeof imageSizeSchema>;

function hasUniqueNames(entries: readonly { name: string }[]): boolean {
  return new Set(entries.map(({ name }) => name)).size === entries.length;
}

export const optionGroupSchema = z.object({
  name: nameSchema,
  required: z.boolean(),
  max: z.int().min(1).max(50),
  options: z
    .array(z.object({ name: nameSchema, price: amountSchema }))
    .min(1)
    .max(50)
    .refine(hasUniqueNames, 'Expected unique option names'),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const optionChoiceSchema = z.object({ group: nameSchema, name: nameSchema });
export type OptionChoice = z.infer<typeof optionChoiceSchema>;

export const pricedOptionSchema = optionChoiceSchema.extend({ price: amountSchema });
export type PricedOption = z.infer<typeof pricedOptionSchema>;

export const catalogItemInputSchema = z.object({
  name: nameSchema,
  price: amountSchema,
  category: nameSchema.nullish(),
  description: descriptionSchema.nullish(),
  optionGroups: z
    .array(optionGroupSchema)
    .max(20)
    .refine(hasUniqueNames, 'Expected unique group names')
    .optional(),
  /** Null means that stock is not tracked. */
  stock: z.int().min(0).max(100_000_000).nullish(),
  active: z.boolean().optional(),
});
export type CatalogItemInput = z.infer<typeof catalogItemInputSchema>;

export const updateCatalogItemInputSchema = catalogItemInputSchema.partial();
export type UpdateCatalogItemInput = z.infer<typeof updateCatalogItemInputSchema>;

/** A restaurant's menu item or a merchant's product. */
export const catalogItemSchema = catalogItemInputSchema
  .required()
  .extend({ id: idSchema, providerId: idSchema, imageUrl: z.string().nullable() });
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const restaurantSchema = providerSummarySchema.extend({
  ...providerSchema.pick({ description: true, cuisines: true, lat: true, lng: true }).shape,
  /** Takes the opening hours into account. */
  isOpen: z.boolean(),
  nextOpenAt: timestampSchema.nullable(),
  /** To the `near` parameter. Null without it, and when no road leads there. */
  delivery: z.object({ fee: z.int(), minutes: z.int(), distanceKm: z.number() }).nullable(),
  /** Set when a search found the restaurant through this dish. */
  matchingDish: z.string().optional(),
});
export type Restaurant = z.infer<typeof restaurantSchema>;

export const menuQuerySchema = z.object({ near: coordinatesParamSchema.optional() });
export type MenuQuery = z.infer<typeof menuQuerySchema>;

export const restaurantQuerySchema = pageQuerySchema.extend({
  ...menuQuerySchema.shape,
  q: searchTextSchema.optional(),
  cuisine: searchTextSchema.optional(),
});
export type RestaurantQuery = z.infer<typeof restaurantQuerySchema>;

/** `items` are in menu order; each item's `category` is its section. */
export const menuSchema = z.object({
  restaurant: restaurantSchema,
  items: z.array(catalogItemSchema),
});
export type Menu = z.infer<typeof menuSchema>;

export const merchantSchema = providerSummarySchema.extend(
  providerSchema.pick({
    isOpen: true,
    shippingFee: true,
    shippingDays: true,
    minShippingDays: true,
    isOverseas: true,
  }).shape,
);
export type Merchant = z.infer<typeof merchantSchema>;

export const productSchema = catalogItemSchema.extend({ merchant: merchantSchema });
export type Product = z.infer<typeof productSchema>;

export const catalogQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  category: searchTextSchema.optional(),
});
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;
