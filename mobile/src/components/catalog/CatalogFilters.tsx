import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ChipRow } from '../ChipRow';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { sortCategories, useCategoryName } from './categories';

interface CatalogFilter {
  text: string;
  /** `text` once typing has paused. */
  q: string | undefined;
  category: string | undefined;
  /** As the list's React key, starts each result set from the top. */
  listKey: string;
  setText: (text: string) => void;
  setCategory: (category: string | undefined) => void;
}

export function useCatalogFilter(): CatalogFilter {
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string>();
  const q = useDebouncedValue(text.trim()) || undefined;
  return { text, q, category, listKey: JSON.stringify([q, category]), setText, setCategory };
}

interface CatalogFiltersProps {
  filter: CatalogFilter;
  searchLabel: string;
  categories: string[] | undefined;
}

export function CatalogFilters({
  filter,
  searchLabel,
  categories = [],
}: CatalogFiltersProps): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  return (
    <>
      <SearchField label={searchLabel} value={filter.text} onChangeText={filter.setText} />
      <ChipRow
        label={t('catalog.category')}
        options={[
          { value: undefined, label: t('common.all') },
          ...sortCategories(categories).map((value) => ({ value, label: getCategoryName(value) })),
        ]}
        value={filter.category}
        onChange={filter.setCategory}
      />
    </>
  );
}

export function NoResults({
  filter,
  onRetry,
}: {
  filter: CatalogFilter;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  if (!filter.q && !filter.category) {
    return (
      <EmptyState
        illustration="shell"
        title={t('catalog.empty.title')}
        message={t('catalog.empty.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  function clearFilter() {
    filter.setText('');
    filter.setCategory(undefined);
  }
  return (
    <EmptyState
      illustration="search"
      title={t('catalog.noResults.title')}
      message={t('catalog.noResults.message')}
      action={{ label: t('catalog.noResults.action'), onPress: clearFilter }}
    />
  );
}
