export interface Tariffs {
  taxi: {
    base: number;
    perKm: number;
    perMinute: number;
    minimum: number;
    premiumMultiplier: number;
  };
  localParcel: { base: number; perKm: number };
  regionalParcel: { base: number; perKg: number };
  foodDelivery: { base: number; includedKm: number; perKm: number };
}

export const TARIFFS: Tariffs = {
  taxi: { base: 300, perKm: 120, perMinute: 10, minimum: 500, premiumMultiplier: 1.5 },
  localParcel: { base: 500, perKm: 80 },
  regionalParcel: { base: 2000, perKg: 200 },
  foodDelivery: { base: 200, includedKm: 3, perKm: 50 },
};
