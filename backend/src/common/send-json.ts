import type { Response } from 'express';
import { gzipSync } from 'node:zlib';

const MIN_COMPRESSED_LENGTH = 1024;

/** Replaces `response.json`. A body is a few KB, for which a zlib stream costs 4 times the CPU. */
export function sendJson(this: Response, body: unknown): Response {
  const json = JSON.stringify(body);
  this.type('json');
  if (json.length < MIN_COMPRESSED_LENGTH) return this.send(json);
  this.vary('Accept-Encoding');
  if (!this.req.acceptsEncodings('gzip')) return this.send(json);
  return this.set('Content-Encoding', 'gzip').send(gzipSync(json, { level: 3 }));
}
