import { Inject, Injectable } from '@nestjs/common';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { CONFIG, type Config } from '../config/config.ts';

/** The first part names the purpose, so that a hash is never valid for another one. */
type HashInput = [purpose: string, ...values: string[]];

@Injectable()
export class KeyedHasher {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  createHash(input: HashInput): string {
    return createHmac('sha256', this.config.JWT_SECRET)
      .update(JSON.stringify(input))
      .digest('base64url');
  }

  verifyHash(input: HashInput, hash: string): boolean {
    const expected = Buffer.from(this.createHash(input));
    const actual = Buffer.from(hash);
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  }
}
