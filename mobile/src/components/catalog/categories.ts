import { normalizeSearchText } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import englishStrings from '../../i18n/locales/en/catalog.json';

function isKnownCategory(key: string): key is keyof typeof englishStrings.categories {
  return Object.hasOwn(englishStrings.categories, key);
}

function getCategoryKey(name: string): string {
  return normalizeSearchText(name).replace(/ /g, '-');
}

/** Well-known categories come first, in the order of the English strings. */
export function sortCategories(names: readonly string[]): string[] {
  const namesByKey = new Map(names.map((name) => [getCategoryKey(name), name]));
  const knownNames = Object.keys(englishStrings.categories).flatMap(
    (key) => namesByKey.get(key) ?? [],
  );
  return [...new Set([...knownNames, ...names])];
}

/** Translates a well-known cuisine, menu section or product category. Others stay as written. */
export function useCategoryName(): (name: string) => string {
  const { t } = useTranslation();
  return (name) => {
    const key = getCategoryKey(name);
    return isKnownCategory(key) ? t(`catalog.categories.${key}`) : name;
  };
}
