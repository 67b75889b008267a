import {
  applyDecorators,
  FileTypeValidator,
  ParseFilePipe,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { LIMITS } from '@wantaem/domain';
import { ApiError } from '../common/api-error.ts';

export function AcceptsImage(): MethodDecorator {
  return applyDecorators(
    UseInterceptors(
      FileInterceptor('file', {
        limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1024 },
      }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

/** Supplies the bytes of the multipart field `file`, whose type is checked by content. */
export function UploadedImage(): ParameterDecorator {
  return UploadedFile(
    new ParseFilePipe({
      validators: [new FileTypeValidator({ fileType: /^image\/(jpeg|png|webp)$/ })],
      exceptionFactory: () => new ApiError('INVALID_IMAGE'),
    }),
    { transform: (file: { buffer: Buffer }) => file.buffer },
  );
}
