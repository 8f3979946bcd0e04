import { expect, test, type Page } from '@playwright/test';

import { createAppDriver, type AppDriver } from '../browser/appDriver';
import { captureFormat, emulateDeviceScreen, type FormatName } from './captureFormat';
import type { SceneContext } from './page/sceneContext';

const SCENE_TIME = Date.parse('2027-01-10T14:32:00Z');

/** Serialised and run in the browser, so it can use nothing but its parameter. */
type BrowserCallback = (context: SceneContext) => unknown;

export interface SceneDriver extends AppDriver {
  page: Page;
  runInApp(callback: BrowserCallback): Promise<void>;
}

export interface Scene {
  /** Defaults to true. */
  isSignedIn?: boolean;
  /** Runs after the services have started and before the app mounts. */
  setUp?: BrowserCallback;
  /** Runs once, in English and at the default size, whatever `formats` holds. */
  runSteps?: (app: SceneDriver) => Promise<void>;
  expectedText: string | RegExp;
  formats?: FormatName[];
}

async function openGalleryPage(page: Page, isSignedIn: boolean): Promise<SceneDriver> {
  await page.clock.setSystemTime(SCENE_TIME);
  await page.exposeFunction('setMinutesAgo', (minutes: number) =>
    page.clock.setSystemTime(SCENE_TIME - minutes * 60_000),
  );
  await emulateDeviceScreen(page);
  await page.goto(String(process.env.GALLERY_URL));
  expect(await page.pageErrors()).toEqual([]);
  const context = await page.evaluateHandle(
    (shouldSignIn) => window.gallery.startServices(shouldSignIn),
    isSignedIn,
  );
  return {
    ...createAppDriver(page),
    page,
    async runInApp(callback) {
      await context.evaluateHandle(callback);
    },
  };
}

/** Writes `<name>-light.png` and `<name>-dark.png`, and the same pair for each other format. */
export function defineScene(name: string, scene: Scene): void {
  const { isSignedIn = true, setUp, runSteps, expectedText, formats = ['default'] } = scene;
  test(name, async ({ page }) => {
    try {
      const app = await openGalleryPage(page, isSignedIn);
      if (setUp) {
        await app.runInApp(setUp);
      }
      await page.evaluate(() => window.gallery.mountApp());
      await runSteps?.(app);
      await app.waitForText(expectedText);
      for (const format of formats) {
        await captureFormat(page, name, format);
      }
    } finally {
      // A page error is the usual cause of a failed step, so it is reported in either case.
      expect.soft((await page.pageErrors()).map((error) => error.stack)).toEqual([]);
    }
  });
}
