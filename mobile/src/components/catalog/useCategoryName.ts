import { normalizeSearchText } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import englishStrings from '../../i18n/locales/en/catalog.json';

function isKnownCategory(key: string): key is keyof typeof englishStrings.categories {
  return Object.hasOwn(englishStrings.categories, key);
}

/** Translates a well-known cuisine, menu section or product category. Others stay as written. */
export function useCategoryName(): (name: string) => string {
  const { t } = useTranslation();
  return (name) => {
    const key = normalizeSearchText(name).replace(/ /g, '-');
    return isKnownCategory(key) ? t(`catalog.categories.${key}`) : name;
  };
}
