import type { NestApplicationOptions } from '@nestjs/common';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { sendJson } from './send-json.ts';

/**
 * Has Node create requests and responses with Express's prototypes. Otherwise Express replaces
 * each one's prototype, after which V8 cannot cache its property lookups and frees it only in a
 * full collection. That doubles the CPU time of a small request.
 */
export class HttpAdapter extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    // Also installs the middleware of `return503OnClosing`.
    super.initHttpServer(options);
    const app = this.getInstance<Express>();
    app.response.json = sendJson;
    class Request extends IncomingMessage {}
    class Response extends ServerResponse {}
    Object.setPrototypeOf(Request.prototype, app.request);
    Object.setPrototypeOf(Response.prototype, app.response);
    Object.assign(app, { request: Request.prototype, response: Response.prototype });
    const classes = { IncomingMessage: Request, ServerResponse: Response };
    this.setHttpServer(createServer(classes, (request, response) => void app(request, response)));
  }
}
