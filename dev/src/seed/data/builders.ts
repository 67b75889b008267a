import type { OpeningHours, OptionGroup } from '@wantaem/domain';

type OptionPrices = Record<string, number>;

export function createOptionalGroup(name: string, max: number, prices: OptionPrices): OptionGroup {
  const options = Object.entries(prices).map(([optionName, price]) => ({
    name: optionName,
    price,
  }));
  return { name, required: false, max, options };
}

export function createRequiredGroup(name: string, prices: OptionPrices): OptionGroup {
  return { ...createOptionalGroup(name, 1, prices), required: true };
}

export function createOpeningHours(
  opens: string,
  closes: string,
  days = [0, 1, 2, 3, 4, 5, 6],
): OpeningHours {
  return days.map((day) => ({ day, opens, closes }));
}
