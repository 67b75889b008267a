import { Injectable } from '@nestjs/common';
import type { ImageSize } from '@wantaem/domain';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { requireRow } from '../common/api-error.ts';
import { Database, type Transaction } from '../database/database.ts';
import type { EncodedImage } from './image-encoding.ts';
import { images } from './uploads.tables.ts';

@Injectable()
export class ImagesService {
  constructor(private readonly database: Database) {}

  /** Returns a new id, so that the content at an image's URL never changes. */
  async replaceImage(
    { orm }: Transaction,
    previousId: string | null,
    image: EncodedImage,
  ): Promise<string> {
    const id = randomUUID();
    if (previousId) await orm.delete(images).where(eq(images.id, previousId));
    await orm.insert(images).values(image.map((variant) => ({ id, ...variant })));
    return id;
  }

  async getImage(id: string, size: ImageSize): Promise<Buffer> {
    const rows = await this.database.orm
      .select()
      .from(images)
      .where(and(eq(images.id, id), eq(images.size, size)));
    return requireRow(rows, 'Image').content;
  }
}
