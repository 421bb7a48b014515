import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import { getOrigin } from '../../../dev/addresses';

/** Chromium logs each refused or failed backend request itself, also when the app handles it. */
function isBackendRequestLog(message: ConsoleMessage) {
  return (
    message.text().startsWith('Failed to load resource') &&
    !message.location().url.startsWith(getOrigin('preview'))
  );
}

/** Collects console errors and uncaught exceptions. */
export class ConsoleErrors {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext) {
    context.on('console', message => {
      if (message.type() === 'error' && !isBackendRequestLog(message)) {
        this.messages.push(message.text());
      }
    });
    context.on('weberror', webError => {
      this.messages.push(webError.error().stack || String(webError.error()));
    });
  }

  /** Declares an error that the current test provokes on purpose. */
  allowError(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedErrors() {
    return this.messages.filter(text => !this.allowedPatterns.some(pattern => pattern.test(text)));
  }
}
