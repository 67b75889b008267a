import { setTimeout } from 'node:timers/promises';
import type { Page } from 'playwright-core';

const API_PATH = /^\/(quotes|orders|wallet|route|idempotency-keys)\b/;

/**
 * Routes the page's ordering requests and its socket through the returned settings, which the test
 * may change at any time. The page is reloaded, because an open socket cannot be intercepted.
 */
export async function interceptNetwork(page: Page) {
  const network = {
    latencyMs: 0,
    /** The server handles a request whose "METHOD /path" matches, but its response is lost. */
    droppedResponsePattern: null as RegExp | null,
    droppedResponseCount: 0,
    areEventsDropped: false,
    droppedEventCount: 0,
  };

  await page.route(
    ({ pathname }) => API_PATH.test(pathname),
    async (route, request) => {
      const response = await route.fetch();
      const isDropped = network.droppedResponsePattern?.test(
        `${request.method()} ${new URL(request.url()).pathname}`,
      );
      await setTimeout(network.latencyMs);
      if (isDropped) network.droppedResponseCount++;
      await (isDropped ? route.abort('connectionreset') : route.fulfill({ response }));
    },
  );
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage(async (message) => {
      // "42" starts a Socket.IO event. Heartbeats pass, so the app sees no disconnection.
      if (network.areEventsDropped && String(message).startsWith('42')) network.droppedEventCount++;
      else socket.send(await setTimeout(network.latencyMs, message));
    });
  });
  await page.reload();
  return network;
}
