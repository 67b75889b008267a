import type { CatalogItem } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '../../Badge';

const LOW_STOCK = 5;

/** Null unless the item is sold out or nearly so. */
export function useStockText(stock: CatalogItem['stock']): string | null {
  const { t } = useTranslation();
  if (stock === null || stock > LOW_STOCK) return null;
  return stock === 0 ? t('catalog.stock.soldOut') : t('catalog.stock.low', { stock });
}

export function StockBadge({
  stock,
  style,
}: Pick<CatalogItem, 'stock'> & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const label = useStockText(stock);
  return label ? (
    <Badge label={label} tone={stock === 0 ? 'danger' : 'warning'} style={style} />
  ) : null;
}
