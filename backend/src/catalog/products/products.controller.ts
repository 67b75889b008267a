import { Controller, Get, Query } from '@nestjs/common';
import {
  catalogQuerySchema,
  nameSchema,
  productSchema,
  type CatalogQuery,
  type Page,
  type Product,
} from '@wantaem/domain';
import { Cacheable } from '../../common/caching.ts';
import { IdParam, Returns, ReturnsPage } from '../../common/route-decorators.ts';
import { ProductsService } from './products.service.ts';

@Controller('products')
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get()
  @Cacheable()
  @ReturnsPage(productSchema)
  listProducts(@Query({ schema: catalogQuerySchema }) query: CatalogQuery): Promise<Page<Product>> {
    return this.products.listProducts(query);
  }

  @Get('categories')
  @ReturnsPage(nameSchema)
  listCategories(): Promise<Page<string>> {
    return this.products.listCategories();
  }

  @Get(':id')
  @Cacheable()
  @Returns(productSchema)
  getProduct(@IdParam() id: string): Promise<Product> {
    return this.products.getProduct(id);
  }
}
