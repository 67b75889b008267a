import { attachGateway, DEV_PATHS, loadDevMap, openHttpServer } from '@wantaem/dev';
import express, { Router } from 'express';
import { inject } from 'vitest';

const { tileRouter } = await loadDevMap();

/** Serves the browser build of the app in front of the API at `apiUrl`. */
export async function serveApp(apiUrl: string, standInRouter: Router) {
  const gateway = await openHttpServer();
  const bundlerUrl = process.env.BUNDLER_URL;
  const handlers = [standInRouter, Router().use(DEV_PATHS.map, tileRouter)];
  if (!bundlerUrl) handlers.push(express.static(inject('exportDirectory')));
  attachGateway(gateway.server, { apiUrl, bundlerUrl, handlers });
  return gateway;
}
