import { createOpenApiDocument } from '../../../src/common/openapi.ts';
import { Clock, createApp, loadConfig } from '../../../src/index.ts';
import { TEST_ENVIRONMENT } from '../../support/test-server.ts';

// An application that is never initialised opens no connection and calls no adapter.
const app = await createApp(
  loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://127.0.0.1/unused' }),
  { clock: new Clock(), mailer: null, smsGateway: {}, socialTokenVerifier: {} },
);
const { paths, security } = createOpenApiDocument(app);

/** Every route of the OpenAPI document. */
export const ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => {
    const [[status, response]] = Object.entries(operation.responses);
    const requestContent = operation.requestBody?.content ?? {};
    return {
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      /** Empty for a public route. */
      roles: (operation.security ?? security).flatMap(Object.keys),
      parameters: operation.parameters,
      bodySchema: requestContent['application/json']?.schema,
      isUpload: 'multipart/form-data' in requestContent,
      successStatus: Number(status),
      responseSchema: response.content?.['application/json']?.schema,
    };
  }),
);

export type Route = (typeof ROUTES)[number];

/** Returns `[name, route]` pairs for `test.each`. */
export function selectRoutes(isSelected: (route: Route) => unknown = () => true) {
  return ROUTES.filter(isSelected).map((route) => [route.name, route] as const);
}

export function listParameters(route: Route, location: 'path' | 'query' | 'header') {
  return route.parameters.filter((parameter) => parameter.in === location);
}
