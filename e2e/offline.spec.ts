import { expect, test } from '@playwright/test';

import {
  checkOneHandedLogging,
  checkPointPosition,
  checkReliefRotation,
  checkUndo,
  checkVenueAndSwimCreation,
} from './flows/castAcceptanceChecks';
import { logCatchWithCameraDenied } from './flows/sessionFlows';
import { openPreview, pressButton } from './support/preview';

test('acceptance check 10: checks 2–7 work offline, without a request or an error', async ({
  page,
  context,
}) => {
  await openPreview(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestUrls: string[] = [];
  const errors: Error[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  page.on('pageerror', (error) => errors.push(error));

  await checkVenueAndSwimCreation(page);
  await checkOneHandedLogging(page);
  await checkPointPosition(page);
  await checkReliefRotation(page);
  await checkUndo(page);
  await pressButton(page, 'Start session here');
  await logCatchWithCameraDenied(page);

  // The preview shows photos from blob: URLs, which are read from memory.
  expect(requestUrls.filter((url) => !url.startsWith('blob:'))).toEqual([]);
  expect(errors).toEqual([]);
});
