import express, { type RequestHandler } from 'express';
import { createProxyServer } from 'http-proxy-3';
import { ServerResponse, type IncomingMessage, type Server } from 'node:http';

/** The page, its bundles and assets, and Metro's hot reloading and error overlay. */
const BUNDLER_PATH_PATTERN =
  /^\/($|(_expo|assets|favicon\.ico|hot|message|symbolicate|open-stack-frame)\b)|\.(bundle|map)$/;

interface GatewayOptions {
  /** Tried first. They serve the stand-ins' routes, and an exported app when there is no bundler. */
  handlers: RequestHandler[];
  apiUrl: string;
  bundlerUrl?: string;
}

/** Serves the app and the API from one origin, so that the backend needs no CORS for a browser. */
export function attachGateway(
  server: Server,
  { handlers, apiUrl, bundlerUrl }: GatewayOptions,
): void {
  const proxy = createProxyServer().on('error', (_error, _request, response) => {
    if (response instanceof ServerResponse && !response.headersSent) response.writeHead(502);
    response.end();
  });

  function selectTarget({ url = '/' }: IncomingMessage): { target: string } {
    const isBundlerPath = BUNDLER_PATH_PATTERN.test(url.replace(/\?.*/, ''));
    return { target: bundlerUrl && isBundlerPath ? bundlerUrl : apiUrl };
  }

  const app = express()
    .use(handlers)
    .use((request, response) => proxy.web(request, response, selectTarget(request)));
  server.on('request', (request, response) => void app(request, response));
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, selectTarget(request)),
  );
}
