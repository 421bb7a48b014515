import { createI18n } from '../../../app/i18n/config';
import { openTab, pressDialogButton } from '../steps/account';
import { getButton } from '../steps/conversation';
import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/phone';

const SMALL = { width: 320, height: 640 };
const LARGE = { width: 430, height: 860 };

const VARIANTS_BY_LOCALE = {
  en: [
    { theme: 'light', viewport: SMALL },
    { theme: 'dark', viewport: SMALL },
    { theme: 'dark', viewport: LARGE },
    { theme: 'light', viewport: LARGE },
  ],
  ar: [
    { theme: 'light', viewport: SMALL },
    { theme: 'dark', viewport: LARGE },
  ],
} as const;

type CheckedLocale = keyof typeof VARIANTS_BY_LOCALE;

/** Runs in the page. Returns the text that is outside the viewport and cannot be scrolled to. */
function findSidewaysOverflow() {
  return [...document.querySelectorAll('[dir=auto], input, textarea')]
    .filter(element => {
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        if (overflowX === 'auto' && overflowY === 'hidden') {
          return false;
        }
      }
      const { left, right } = element.getBoundingClientRect();
      return (
        element.checkVisibility({ visibilityProperty: true }) &&
        (left < -1 || right > window.innerWidth + 1)
      );
    })
    .map(element => element.textContent);
}

/** Operates a phone by translation key, so that one test runs in every locale. */
class ScreenDriver {
  constructor(
    readonly phone: Phone,
    private readonly locale: CheckedLocale,
  ) {}

  translate(key: string, values = {}) {
    return createI18n().t(key, { ...values, lng: this.locale });
  }

  getText(key: string, values = {}) {
    return this.phone.page.getByText(this.translate(key, values)).filter({ visible: true });
  }

  getButton(key: string, values = {}) {
    return getButton(this.phone, this.translate(key, values));
  }

  getField(key: string) {
    return this.phone.page.getByRole('textbox', { name: this.translate(key) });
  }

  pressRow(key: string) {
    return this.phone.page
      .getByRole('button')
      .getByText(this.translate(key), { exact: true })
      .click();
  }

  pressDialogButton(key: string) {
    return pressDialogButton(this.phone, this.translate(key));
  }

  openTab(key: string) {
    return openTab(this.phone, this.translate(key));
  }

  navigateBack() {
    return this.getButton('common.back').click();
  }

  /** Waits for `content`, then checks the screen and saves its screenshot in each variant. */
  async checkScreen(name: string, content) {
    const { page } = this.phone;
    await expect(content.first()).toBeVisible();
    for (const { theme, viewport } of VARIANTS_BY_LOCALE[this.locale]) {
      const variantName = `${this.locale}-${theme}-${viewport.width}/${name}`;
      await page.emulateMedia({ colorScheme: theme });
      await page.setViewportSize(viewport);
      await expect
        .configure({ soft: true })
        .poll(() => page.evaluate(findSidewaysOverflow), { message: variantName, timeout: 5000 })
        .toEqual([]);
      await page.evaluate(
        () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      expect.soft(await this.phone.findAccessibilityViolations(), variantName).toEqual([]);
      await this.phone.saveScreenshot(variantName);
    }
  }
}

/** Declares one test for each locale. `visitScreens` receives `createDriver(phoneOptions)`. */
export function testScreens(title: string, visitScreens) {
  for (const locale of Object.keys(VARIANTS_BY_LOCALE) as CheckedLocale[]) {
    baseTest(`screens: ${title} (${locale})`, async ({ server, openPhone, advanceClocks }) => {
      baseTest.slow();
      const createDriver = async (options = {}) =>
        new ScreenDriver(await openPhone({ ...options, locale }), locale);
      await visitScreens({ server, openPhone, advanceClocks, createDriver });
    });
  }
}
