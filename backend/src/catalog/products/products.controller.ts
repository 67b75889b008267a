import { Controller, Get, Query } from '@nestjs/common';
import {
  catalogQuerySchema,
  nameSchema,
  productSchema,
  type CatalogQuery,
  type Page,
  type Product,
} from '@wantaem/domain';
import { IdParam, Returns, ReturnsPage } from '../../common/route-decorators.ts';
import { ProductsService } from './products.service.ts';

@Controller('products')
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get()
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
  @Returns(productSchema)
  getProduct(@IdParam() id: string): Promise<Product> {
    return this.products.getProduct(id);
  }
}
