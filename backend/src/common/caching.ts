import { Header } from '@nestjs/common';
import type { RequestHandler } from 'express';

/** The default, because a phone's HTTP cache is on disk and outlives a sign-out. */
export const preventCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Allows revalidation by ETag, for a route with no personal data in its URL or its response. */
export function Cacheable(): MethodDecorator {
  return Header('Cache-Control', 'private, no-cache');
}
