import { Injectable } from '@nestjs/common';
import type { Address, AddressInput, Page, PageQuery, UpdateAddressInput } from '@wantaem/domain';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { Database } from '../database/database.ts';
import { addresses } from './addresses.tables.ts';

function mapAddress({ sequence, ...address }: typeof addresses.$inferSelect): Address {
  return address;
}

function matchAddress(userId: string, id: string): SQL | undefined {
  return and(eq(addresses.userId, userId), eq(addresses.id, id));
}

@Injectable()
export class AddressesService {
  constructor(private readonly database: Database) {}

  async listAddresses(userId: string, query: PageQuery): Promise<Page<Address>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select()
      .from(addresses)
      .where(and(eq(addresses.userId, userId), lt(addresses.sequence, beforeSequence)))
      .orderBy(desc(addresses.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapAddress);
  }

  /** The same label on the same pin updates that address, so a repeated request adds no copy. */
  async createAddress(userId: string, input: AddressInput): Promise<Address> {
    const [existing] = await this.database.orm
      .select({ id: addresses.id })
      .from(addresses)
      .where(
        and(
          eq(addresses.userId, userId),
          eq(addresses.label, input.label),
          eq(addresses.lat, input.lat),
          eq(addresses.lng, input.lng),
        ),
      );
    if (existing) return this.updateAddress(userId, existing.id, input);
    const rows = await this.database.orm
      .insert(addresses)
      .values({ ...input, userId })
      .returning();
    return mapAddress(requireRow(rows, 'Address'));
  }

  async updateAddress(userId: string, id: string, input: UpdateAddressInput): Promise<Address> {
    const rows = await this.database.orm
      .update(addresses)
      // Restating `userId` keeps the statement valid when `input` is empty.
      .set({ ...input, userId })
      .where(matchAddress(userId, id))
      .returning();
    return mapAddress(requireRow(rows, 'Address'));
  }

  async deleteAddress(userId: string, id: string): Promise<void> {
    requireRow(
      await this.database.orm.delete(addresses).where(matchAddress(userId, id)).returning(),
      'Address',
    );
  }
}
