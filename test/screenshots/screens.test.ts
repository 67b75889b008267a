import { readdirSync, readFileSync } from 'node:fs';
import { afterAll } from 'vitest';
import { expect, test } from '../support/journey.ts';
import { captureAccount } from './groups/account.ts';
import { captureBookings } from './groups/bookings.ts';
import { captureEmptyStates } from './groups/empty.ts';
import { captureFood } from './groups/food.ts';
import { captureHistory } from './groups/history.ts';
import { captureOverview } from './groups/overview.ts';
import { captureShop } from './groups/shop.ts';
import { captureSignIn } from './groups/sign-in.ts';
import { captureTaxi } from './groups/taxi.ts';
import { captureTracking } from './groups/tracking.ts';
import { captureUnavailableStates } from './groups/unavailable.ts';
import { captureWallet } from './groups/wallet.ts';
import { CaptureSession, OUTPUT_DIRECTORY } from './support/capture-session.ts';
import { writeContactSheets, writeReadmeImage } from './support/contact-sheets.ts';
import { PASSES } from './support/passes.ts';

const GROUPS = {
  overview: captureOverview,
  'sign-in': captureSignIn,
  taxi: captureTaxi,
  food: captureFood,
  shop: captureShop,
  bookings: captureBookings,
  tracking: captureTracking,
  history: captureHistory,
  wallet: captureWallet,
  account: captureAccount,
  empty: captureEmptyStates,
  unavailable: captureUnavailableStates,
};

const capturedRouteNames = new Set<string>();

/** Reads the parameter lists, because the navigator mounts only the current account state's routes. */
function readRouteNames() {
  const directory = new URL('../../mobile/src/navigation/params/', import.meta.url);
  const names = readdirSync(directory).flatMap((fileName) =>
    readFileSync(new URL(fileName, directory), 'utf8').match(/(?<=^ {2})[A-Z]\w+(?=:)/gm),
  );
  return new Set(['Home', ...names]);
}

for (const [groupName, captureGroup] of Object.entries(GROUPS)) {
  test(`captures ${groupName}`, async ({ server, openApp }) => {
    const session = new CaptureSession(groupName, openApp);
    await session.clearOutput();
    await captureGroup(session, server);
    for (const name of session.routeNames) capturedRouteNames.add(name);
    expect(session.errors).toEqual([]);
  });
}

test('has a screenshot of every route', () => {
  expect(capturedRouteNames).toEqual(readRouteNames());
});

afterAll(async () => {
  await Promise.all(PASSES.map(writeContactSheets));
  if (process.env.UPDATE_README_IMAGE) await writeReadmeImage(PASSES[0], 'overview');
  console.log(`Screenshots, findings and contact sheets: ${OUTPUT_DIRECTORY}`);
});
