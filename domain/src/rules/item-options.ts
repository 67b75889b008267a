import type { CatalogItem, OptionChoice, PricedOption } from '../schemas/catalog.ts';
import { sumBy } from '../values/numbers.ts';

export interface OptionError {
  group: string;
  reason: 'REQUIRED' | 'TOO_MANY' | 'UNKNOWN' | 'DUPLICATE';
}

export type OptionResolution =
  { unitPrice: number; options: PricedOption[] } | { error: OptionError };

/** Validates `choices` against the item's option groups and prices one unit. */
export function resolveItemOptions(
  item: Pick<CatalogItem, 'price' | 'optionGroups'>,
  choices: readonly OptionChoice[],
): OptionResolution {
  const options: PricedOption[] = [];
  for (const { group, name } of choices) {
    const option = item.optionGroups
      .find((candidate) => candidate.name === group)
      ?.options.find((candidate) => candidate.name === name);
    if (!option) return { error: { group, reason: 'UNKNOWN' } };
    if (options.some((chosen) => chosen.group === group && chosen.name === name)) {
      return { error: { group, reason: 'DUPLICATE' } };
    }
    options.push({ group, name, price: option.price });
  }
  for (const { name: group, required, max } of item.optionGroups) {
    const choiceCount = options.filter((option) => option.group === group).length;
    if (required && choiceCount === 0) return { error: { group, reason: 'REQUIRED' } };
    if (choiceCount > max) return { error: { group, reason: 'TOO_MANY' } };
  }
  return { unitPrice: item.price + sumBy(options, (option) => option.price), options };
}
