import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Principal } from '../common/access.ts';
import { requireRow } from '../common/api-error.ts';
import { Database, type Transaction } from '../database/database.ts';
import { photos } from './uploads.tables.ts';

@Injectable()
export class PhotosService {
  constructor(private readonly database: Database) {}

  /** Stores the result of `encodePhoto` and returns its id. */
  async replacePhoto(
    { orm }: Transaction,
    userId: string,
    previousId: string | null,
    content: Buffer,
  ): Promise<string> {
    const id = randomUUID();
    if (previousId) await orm.delete(photos).where(eq(photos.id, previousId));
    await orm.insert(photos).values({ id, userId, content });
    return id;
  }

  async getPhoto(principal: Principal, id: string): Promise<Buffer> {
    const isVisible = principal.role === 'operator' ? undefined : eq(photos.userId, principal.id);
    const rows = await this.database.orm
      .select()
      .from(photos)
      .where(and(eq(photos.id, id), isVisible));
    return requireRow(rows, 'Photo').content;
  }
}
