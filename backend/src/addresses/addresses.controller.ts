import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import {
  addressInputSchema,
  addressSchema,
  pageQuerySchema,
  updateAddressInputSchema,
  type Address,
  type AddressInput,
  type Page,
  type PageQuery,
  type UpdateAddressInput,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { AddressesService } from './addresses.service.ts';

@Controller('addresses')
export class AddressesController {
  constructor(private readonly addresses: AddressesService) {}

  @Get()
  @ReturnsPage(addressSchema)
  listAddresses(
    @PrincipalId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Address>> {
    return this.addresses.listAddresses(userId, query);
  }

  @Post()
  @Returns(addressSchema, 201)
  createAddress(
    @PrincipalId() userId: string,
    @Body({ schema: addressInputSchema }) input: AddressInput,
  ): Promise<Address> {
    return this.addresses.createAddress(userId, input);
  }

  @Patch(':id')
  @Returns(addressSchema)
  updateAddress(
    @PrincipalId() userId: string,
    @IdParam() id: string,
    @Body({ schema: updateAddressInputSchema }) input: UpdateAddressInput,
  ): Promise<Address> {
    return this.addresses.updateAddress(userId, id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteAddress(@PrincipalId() userId: string, @IdParam() id: string): Promise<void> {
    return this.addresses.deleteAddress(userId, id);
  }
}
