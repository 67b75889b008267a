import { LIMITS } from '@wantaem/domain';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createFileForm } from '../support/api-client.ts';
import { createSmallImage } from '../support/photos.ts';
import { sendRequest, useSampleRequests } from './support/requests.ts';
import { selectRoutes } from './support/routes.ts';
import { listAlternatives } from './support/values.ts';

const { createRequest } = useSampleRequests();

const OVERSIZED_JSON = JSON.stringify({ text: 'a'.repeat(256 * 1024) });
const NESTED_JSON = '['.repeat(100_000) + ']'.repeat(100_000);

const createJsonBody = (content: string | Buffer) =>
  new Blob([content], { type: 'application/json' });

test.each(selectRoutes(({ bodySchema }) => bodySchema))(
  '%s refuses an oversized, deeply nested or malformed body',
  async (_name, route) => {
    const request = await createRequest(route);
    const getStatus = async (content: string | Buffer, headers = {}) =>
      (await sendRequest(route, { ...request, body: createJsonBody(content), headers })).status;
    const [fieldName] = Object.keys(listAlternatives(route.bodySchema)[0].properties);

    expect(await getStatus(OVERSIZED_JSON)).toBe(413);
    expect(await getStatus(gzipSync(OVERSIZED_JSON), { 'Content-Encoding': 'gzip' })).toBe(413);
    expect(await getStatus(`{"${fieldName}":${NESTED_JSON}}`)).toBe(400);
    expect(await getStatus('{"')).toBe(400);
    expect(await getStatus('{}', { 'Content-Encoding': 'gzip' })).toBe(400);
    expect(await getStatus('{}', { 'Content-Type': 'application/json; charset=unknown' })).toBe(
      400,
    );
  },
);

const hugeImage = sharp({
  create: { width: 8000, height: 7000, channels: 3, background: 'white' },
});
const INVALID_IMAGES = {
  '56 megapixels': await hugeImage.jpeg({ optimiseCoding: false }).toBuffer(),
  truncated: (await createSmallImage().png().toBuffer()).subarray(0, 60),
  empty: Buffer.alloc(0),
  SVG: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
};

test.each(selectRoutes(({ isUpload }) => isUpload))(
  '%s refuses an oversized file, an invalid image and a malformed form',
  async (_name, route) => {
    const request = await createRequest(route);
    const getError = async (body: unknown) => (await sendRequest(route, { ...request, body })).body;

    expect(await getError(createFileForm(Buffer.alloc(LIMITS.photoBytes + 1)))).toMatchObject({
      statusCode: 413,
    });
    for (const [description, content] of Object.entries(INVALID_IMAGES)) {
      expect(await getError(createFileForm(content)), description).toMatchObject({
        code: 'INVALID_IMAGE',
      });
    }
    const createForm = (text: string) =>
      new Blob([text], { type: 'multipart/form-data; boundary=b' });
    const createPart = (name: string) =>
      `--b\r\nContent-Disposition: form-data; name=${name}\r\n\r\ntext\r\n`;
    const malformedBodies = [
      undefined,
      {},
      new Blob(['text'], { type: 'multipart/form-data' }),
      createForm(createPart('"file"; filename="unterminated.jpg"')),
      createForm(`${createPart('"other"; filename="photo.jpg"')}--b--`),
      createForm(`${createPart('""')}--b--`),
      createForm(`${createPart('"list[4294967294]"')}${createPart('"list"')}--b--`),
      createForm('--b\r\n invalid header\r\n\r\n\r\n--b--'),
    ];
    for (const [index, body] of malformedBodies.entries()) {
      expect.soft(await getError(body), `index=${index}`).toMatchObject({ statusCode: 400 });
    }
  },
);
