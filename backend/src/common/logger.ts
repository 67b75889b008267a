import type { LoggerService } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** The injection token of `Logger`. */
export const LOGGER = Symbol('Logger');

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Omits a failed query's parameters and row values, which may be personal data or secrets. */
function serializeError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: serializeError(error.cause) };
  }
  if (!(error instanceof Error)) return error;
  return { message: error.message, stack: error.stack, cause: serializeError(error.cause) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(message),
    warn: (message: unknown) => logger.warn(message),
    error: (error: unknown) => logger.error({ err: error }, 'Unhandled error'),
  };
}

/** Logs the path without its query, which may hold a position, a phone number or an email. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const { method, path } = request;
    const requestId =
      /^[\w-]{1,64}$/.exec(request.get(REQUEST_ID_HEADER) ?? '')?.[0] ?? randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const statusCode = response.writableEnded ? response.statusCode : null;
      logger.info({ requestId, method, path, statusCode, durationMs }, 'Request ended');
    });
    next();
  };
}
