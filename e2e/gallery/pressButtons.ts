import type { AppDriver } from '../browser/appDriver';

export async function pressButtons(app: AppDriver, ...names: string[]): Promise<void> {
  for (const name of names) {
    await app.pressControl('button', name);
  }
}
