import * as z from 'zod';
import {
  coordinatesParamSchema,
  coordinatesSchema,
  idSchema,
  nameSchema,
  searchTextSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const placeInputSchema = coordinatesSchema.extend({
  name: nameSchema,
  locality: nameSchema.nullish(),
  island: nameSchema.nullish(),
});
export type PlaceInput = z.infer<typeof placeInputSchema>;

export const updatePlaceInputSchema = placeInputSchema.partial();
export type UpdatePlaceInput = z.infer<typeof updatePlaceInputSchema>;

export const placeSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  locality: z.string().nullable(),
  island: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeSearchQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.default(''),
  near: coordinatesParamSchema.optional(),
});
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export const reverseGeocodeQuerySchema = z.object({ location: coordinatesParamSchema });
export type ReverseGeocodeQuery = z.infer<typeof reverseGeocodeQuerySchema>;

export const routeQuerySchema = z.object({
  from: coordinatesParamSchema,
  to: coordinatesParamSchema,
});
export type RouteQuery = z.infer<typeof routeQuerySchema>;

export const routeSchema = z.object({
  distanceKm: z.number(),
  minutes: z.int(),
  /** Encoded Polyline Algorithm Format, precision 5. */
  polyline: z.string(),
});
export type Route = z.infer<typeof routeSchema>;
