import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import helmet from 'helmet';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const apiKeyScheme = { type: 'apiKey', in: 'header', name: 'X-API-Key' } as const;
  const definition = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Wantaem API')
    .setVersion('1.0.0')
    .addBearerAuth(undefined, 'customer')
    .addApiKey(apiKeyScheme, 'provider')
    .addApiKey(apiKeyScheme, 'operator')
    .addSecurityRequirements('customer')
    .build();
  return SwaggerModule.createDocument(app, definition);
}

export function serveOpenApi(app: INestApplication): void {
  app.use('/docs', helmet());
  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app), {
    jsonDocumentUrl: 'openapi.json',
  });
}
