import { createParamDecorator } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { idempotencyKeySchema } from '@wantaem/domain';
import type { AuthenticatedRequest } from '../common/access.ts';
import { createValidationError } from '../common/validation.ts';

const HEADER_NAME = 'Idempotency-Key';

export interface IdempotentRequest {
  ownerId: string;
  key: string;
  path: string;
}

const documentHeader: ParameterDecorator = (target, methodName = '') => {
  const descriptor = Object.getOwnPropertyDescriptor(target, methodName) ?? {};
  ApiHeader({ name: HEADER_NAME, required: true })(target, methodName, descriptor);
};

/** Requires the Idempotency-Key header and supplies an `IdempotentRequest`. */
export const Idempotent = createParamDecorator(
  (_: undefined, context): IdempotentRequest => {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const result = idempotencyKeySchema.safeParse(request.get(HEADER_NAME) ?? '');
    if (!result.success) {
      throw createValidationError(
        ...result.error.issues.map(({ message }) => ({ path: HEADER_NAME, message })),
      );
    }
    return { ownerId: request.principal.id, key: result.data, path: request.path };
  },
  [documentHeader],
);
