import { applyDecorators, HttpCode, Param } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { createPageSchema, idSchema } from '@wantaem/domain';
import type { ZodType } from 'zod';

/** Sets the response status and documents the response body. */
export function Returns(schema: ZodType, status = 200): MethodDecorator {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}

export function ReturnsPage(itemSchema: ZodType): MethodDecorator {
  return Returns(createPageSchema(itemSchema));
}

export function IdParam(): ParameterDecorator {
  return Param('id', { schema: idSchema });
}
