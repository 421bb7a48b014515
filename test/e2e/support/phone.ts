import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { getOrigin } from '../../../dev/addresses';
import { getDeviceStorageKey, type DeviceState } from '../../../dev/browser/device/deviceStore';
import { buildPhoneUrl, type LaunchOptions } from '../../../dev/browser/device/phoneUrl';
import { CACHE_DIRECTORY } from '../../../dev/launcher/paths';
import { dropWriteResults, measurePeakAmplitude } from './pageScripts';

// Each phone has a browser context of its own, so all can share one id.
const PHONE_ID = 'test';
const MEDIA_URL_PATTERN = `${getOrigin('standIns')}/media/**`;
const SCREENSHOT_DIRECTORY = path.join(CACHE_DIRECTORY, 'screenshots');

/** One simulated phone. `page` is the app; the methods operate the system around it. */
export class Phone {
  readonly page: Page;
  /** The visible notifications: the newest for 5 s in the foreground, all in the background. */
  readonly banners: Locator;
  /** The open permission prompt, share sheet, date picker, link or system settings. */
  readonly systemDialog: Locator;

  constructor(page: Page) {
    this.page = page;
    this.banners = page.locator('.notifications').getByRole('button');
    this.systemDialog = page.locator('.system-dialog');
  }

  static buildStorageState(deviceState: Partial<DeviceState>) {
    const item = { name: getDeviceStorageKey(PHONE_ID), value: JSON.stringify(deviceState) };
    return { cookies: [], origins: [{ origin: getOrigin('preview'), localStorage: [item] }] };
  }

  async launchApp(launchOptions: LaunchOptions) {
    await this.page.goto(buildPhoneUrl(PHONE_ID, launchOptions));
    await this.page.locator('#app').waitFor({ state: 'attached' });
  }

  /** Kills the app, applies `deviceState`, and opens the app again. */
  restartApp(deviceState: Partial<DeviceState> = {}) {
    return this.launchApp({ deviceState: { isForeground: true, ...deviceState } });
  }

  /** Kills the app. Its services restart headless, and pressing a banner is then a cold start. */
  closeApp() {
    return this.restartApp({ isForeground: false });
  }

  setOffline(isOffline: boolean) {
    return this.updateDevice({ isOnline: !isOffline });
  }

  setBackground(isBackground: boolean) {
    return this.updateDevice({ isForeground: !isBackground });
  }

  async setPermissions(changes: Partial<DeviceState['permissions']>) {
    const { permissions } = await this.readDevice();
    await this.updateDevice({ permissions: { ...permissions, ...changes } });
  }

  /** Advances the app's Clock port and fires its due timers. Date.now() is unaffected. */
  async advanceClock(durationMs: number) {
    const { clockOffsetMs } = await this.readDevice();
    await this.updateDevice({ clockOffsetMs: clockOffsetMs + durationMs });
  }

  updateDevice(changes: Partial<DeviceState>) {
    return this.page.evaluate(state => window.simulatedDevice.updateState(state), changes);
  }

  /** Returns every notification that has not been pressed or cancelled, newest first. */
  async readNotifications() {
    return (await this.readDevice()).notifications;
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Confirms `date` (YYYY-MM-DD) in the open date picker. */
  async pickDate(date: string) {
    await this.systemDialog.locator('input').fill(date);
    await this.systemDialog.locator('[type=submit]').click();
  }

  /** Makes every upload fail until `restoreUploads` is called. */
  async failUploads() {
    const uploads = { attemptCount: 0, restoreUploads: () => this.page.unroute(MEDIA_URL_PATTERN) };
    await this.page.route(MEDIA_URL_PATTERN, route => {
      if (route.request().method() !== 'PUT') {
        return route.fallback();
      }
      uploads.attemptCount += 1;
      return route.abort();
    });
    return uploads;
  }

  /**
   * Firestore's writes still land, but the app never sees them acknowledged, until it restarts.
   * It reconnects the phone, because only a new write stream can be intercepted.
   */
  async dropWriteAcknowledgements() {
    await this.setOffline(true);
    await this.page.evaluate(dropWriteResults);
    await this.setOffline(false);
  }

  /** Returns the peak amplitude (1 is full scale) of the voice note that is playing or last played. */
  async measurePlayedAudio() {
    const player = this.page.locator('#audio-player[src]');
    return player.evaluate(measurePeakAmplitude);
  }

  /** Returns one line for each element that violates WCAG 2.2 A or AA. */
  async findAccessibilityViolations() {
    // A system banner can appear at any moment, and would count as obscuring the header.
    const style = await this.page.addStyleTag({
      content: '.notifications { display: none !important }',
    });
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .exclude('.web-view')
      .analyze();
    await style.evaluate(element => element.remove());
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }

  async saveScreenshot(name: string, outputDirectory = SCREENSHOT_DIRECTORY) {
    await this.page.screenshot({
      path: path.join(outputDirectory, `${name}.png`),
      animations: 'disabled',
    });
  }

  private readDevice() {
    return this.page.evaluate(() => window.simulatedDevice.getState());
  }
}
