import { StandardSchemaValidationPipe } from '@nestjs/common';
import { INPUT_ERRORS, isInputErrorCode, type InputErrorCode } from '@wantaem/domain';
import { ApiError } from './api-error.ts';

const MAX_REPORTED_FIELD_COUNT = 20;

interface FieldError {
  path: string;
  message: string;
  code?: InputErrorCode;
}

export function createValidationError(...fields: FieldError[]): ApiError {
  const message = fields.map((field) => `${field.path || 'input'}: ${field.message}`).join('; ');
  return new ApiError('VALIDATION_FAILED', { message, details: { fields } });
}

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) =>
      createValidationError(
        ...issues.slice(0, MAX_REPORTED_FIELD_COUNT).map(({ path = [], message }) => ({
          path: path
            .map((segment) => String(typeof segment === 'object' ? segment.key : segment))
            .join('.'),
          ...(isInputErrorCode(message)
            ? { code: message, message: INPUT_ERRORS[message] }
            : { message }),
        })),
      ),
  });
}
