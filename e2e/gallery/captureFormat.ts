import { join } from 'node:path';

import type { Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../screenshots');
const SAFE_AREA_INSETS = { top: 32, bottom: 20 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

const FORMATS = {
  default: { suffix: '', viewport: DEFAULT_VIEWPORT, languageTag: 'en-US' },
  'small-es': { suffix: '-small-es', viewport: { width: 320, height: 568 }, languageTag: 'es-ES' },
  zh: { suffix: '-zh', viewport: DEFAULT_VIEWPORT, languageTag: 'zh-Hans-CN' },
};

export type FormatName = keyof typeof FORMATS;

export async function emulateDeviceScreen(page: Page): Promise<void> {
  await page.setViewportSize(DEFAULT_VIEWPORT);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Switches the mounted app to the format's size and language, and captures both themes. */
export async function captureFormat(
  page: Page,
  sceneName: string,
  formatName: FormatName,
): Promise<void> {
  const { suffix, viewport, languageTag } = FORMATS[formatName];
  await page.setViewportSize(viewport);
  await page.evaluate((tag) => window.gallery.setSystemLanguage(tag), languageTag);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => window.gallery.waitForStableDom());
    await page.screenshot({
      path: join(SCREENSHOT_DIRECTORY, `${sceneName}${suffix}-${colorScheme}.png`),
      animations: 'disabled',
    });
  }
}
