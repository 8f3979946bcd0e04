import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type TextMatcher = string | RegExp;

const LONG_PRESS_DURATION_MS = 900;

/** Operates the app by role and label. A string matches as a case-insensitive substring. */
export interface AppDriver {
  findControl(role: Role, name: TextMatcher): Locator;
  findText(text: TextMatcher): Locator;
  pressControl(role: Role, name: TextMatcher): Promise<void>;
  longPressControl(role: Role, name: TextMatcher): Promise<void>;
  fillField(label: TextMatcher, text: string): Promise<void>;
  waitForText(text: TextMatcher): Promise<void>;
  scrollToText(text: TextMatcher): Promise<void>;
}

export function createAppDriver(appFrame: Page | FrameLocator): AppDriver {
  // The controls behind an open modal stay in the DOM, and can have the same names as its own.
  const topLayer = appFrame.locator('#root, [aria-modal="true"]').last();
  const findControl: AppDriver['findControl'] = (role, name) =>
    topLayer.getByRole(role, { name }).filter({ visible: true }).first();
  const findText: AppDriver['findText'] = (text) =>
    appFrame.getByText(text).filter({ visible: true }).first();
  return {
    findControl,
    findText,
    pressControl: (role, name) => findControl(role, name).click(),
    longPressControl: (role, name) =>
      findControl(role, name).click({ delay: LONG_PRESS_DURATION_MS }),
    fillField: (label, text) => findControl('textbox', label).fill(text),
    waitForText: (text) => expect(findText(text)).toBeVisible(),
    scrollToText: (text) => findText(text).scrollIntoViewIfNeeded(),
  };
}
