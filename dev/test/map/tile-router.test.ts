import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { beforeAll, expect, it } from 'vitest';
import { loadDevMap } from '../../src/map/server/dev-map.ts';

let baseUrl: string;

beforeAll(async () => {
  const { tileRouter } = await loadDevMap();
  const server = express().use('/map', tileRouter).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/map`;
  return () => void server.close();
});

it('serves the tile of Central Market at the URL that tiles.json gives', async () => {
  const { tiles } = await (await fetch(`${baseUrl}/tiles.json`)).json();
  const response = await fetch(tiles[0].replace('{z}/{x}/{y}', '15/31704/18025'));
  const tile = await response.text();
  expect(tile).toContain('Central Market');
  expect(tile).toContain('Lini Highway');
  expect(tile).not.toContain('Mele');
});

it.each(['16/0/0', '15/-1/0', 'a/b/c'])('returns 404 for the tile %s', async (address) => {
  expect((await fetch(`${baseUrl}/${address}.pbf`)).status).toBe(404);
});
