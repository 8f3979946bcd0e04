import { TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { expect, type Locator, type Page } from '@playwright/test';

/** Operates the panel beside the device. Drive paths have no leading slash. */
export interface PanelDriver {
  root: Locator;
  fileContent: Locator;
  selectOption(label: string, option: string): Promise<void>;
  openDrivePath(path: string): Promise<void>;
  editDriveFile(path: string, text: string): Promise<void>;
}

export function createPanelDriver(page: Page): PanelDriver {
  const root = page.getByRole('complementary', { name: 'Development panel' });
  const panel: PanelDriver = {
    root,
    fileContent: root.getByLabel('File content'),
    async selectOption(label, option) {
      await root.getByRole('combobox', { name: label, exact: true }).selectOption(option);
    },
    async openDrivePath(path) {
      await panel.selectOption('Location', `Drive of ${TEST_ACCOUNT.email}`);
      for (const name of path.split('/')) {
        await root.getByRole('button', { name, exact: true }).click();
      }
    },
    async editDriveFile(path, text) {
      await panel.openDrivePath(path);
      await panel.fileContent.fill(text);
      await root.getByRole('button', { name: 'Save' }).click();
      await expect(panel.fileContent).toBeHidden();
    },
  };
  return panel;
}
