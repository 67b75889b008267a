import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { isDatabaseUnavailable } from '../database/errors.ts';
import { ApiError, createNotFoundError } from './api-error.ts';
import { REQUEST_ID_HEADER, type Logger } from './logger.ts';
import { createValidationError } from './validation.ts';

/** Nest throws `HttpException`; Express and its body parser throw errors that have a `status`. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'status' in error && typeof error.status === 'number' ? error.status : 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return new ApiError('SERVICE_UNAVAILABLE');
  if (error instanceof Error) {
    const status = getHttpStatus(error);
    if (status === 404) return createNotFoundError('Route');
    if (status === 413) return new ApiError('PAYLOAD_TOO_LARGE');
    if (status < 500) return createValidationError({ path: '', message: error.message });
  }
  return new ApiError('INTERNAL_ERROR');
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { body } = convertToApiError(error);
    if (body.statusCode >= 500) {
      this.logger.error(
        { requestId: response.get(REQUEST_ID_HEADER), err: error },
        'Request failed',
      );
    }
    const retryAfterSeconds = body.details?.retryAfterSeconds;
    if (typeof retryAfterSeconds === 'number') response.setHeader('Retry-After', retryAfterSeconds);
    response.setHeader('Cache-Control', 'no-store').type('json').status(body.statusCode).json(body);
  }
}
