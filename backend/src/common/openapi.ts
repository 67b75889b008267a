import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function serveOpenApi(app: INestApplication): void {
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
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, definition), {
    jsonDocumentUrl: 'openapi.json',
  });
}
