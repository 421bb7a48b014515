import type { Response } from '@playwright/test';
import type { Phone } from './phone';

const REMOVAL_TIMEOUT_MS = 1000;

function isListenerRemoval(response: Response) {
  return response.request().postData()?.includes('removeTarget') ?? false;
}

/**
 * Call it before closing a phone: the emulator keeps the listeners of a closed page, and runs their
 * queries again at every later commit. A phone that is signed out or offline removes none.
 */
export async function detachListeners(phone: Phone) {
  await Promise.allSettled([
    phone.page.waitForResponse(isListenerRemoval, { timeout: REMOVAL_TIMEOUT_MS }),
    phone.setBackground(true),
  ]);
}
