import { Injectable } from '@nestjs/common';
import { normalizeSearchText, type CatalogQuery, type Page, type Product } from '@wantaem/domain';
import { requireRow } from '../../common/api-error.ts';
import { createPage, getPageBounds } from '../../common/pagination.ts';
import { Database } from '../../database/database.ts';
import { mapProviderSummary } from '../../providers/provider.mapper.ts';
import { mapItem } from '../items/item.mapper.ts';
import { findBestMatches, formatTsQuery } from '../search-terms.ts';
import {
  selectAllProducts,
  selectCategories,
  selectCategoryProducts,
  selectMatchingProducts,
  selectProduct,
  type ProductRow,
} from './product-queries.ts';

function mapProduct({ item, merchant }: ProductRow): Product {
  const { isOpen, shippingFee, shippingDays, minShippingDays, isOverseas } = merchant;
  const summary = mapProviderSummary(merchant);
  return {
    merchant: { isOpen, shippingFee, shippingDays, minShippingDays, isOverseas, ...summary },
    ...mapItem(item),
  };
}

@Injectable()
export class ProductsService {
  constructor(private readonly database: Database) {}

  async listProducts(query: CatalogQuery): Promise<Page<Product>> {
    return createPage(await this.findProductRows(query), query, mapProduct);
  }

  async listCategories(): Promise<Page<string>> {
    return { items: await selectCategories(this.database), nextCursor: null };
  }

  async getProduct(id: string): Promise<Product> {
    return mapProduct(requireRow(await selectProduct(this.database, { id }), 'Product'));
  }

  private findProductRows({ q, category, ...pageQuery }: CatalogQuery): Promise<ProductRow[]> {
    const parameters = {
      ...getPageBounds(pageQuery),
      categoryKey: category ? normalizeSearchText(category) : null,
    };
    if (!q) {
      return (category ? selectCategoryProducts : selectAllProducts)(this.database, parameters);
    }
    return findBestMatches(q, (pattern) =>
      selectMatchingProducts(this.database, { ...parameters, tsQuery: formatTsQuery(pattern) }),
    );
  }
}
