import { LOOPBACK_HOST, METRO_PORT } from '@pairfold/dev/firebase/testConfiguration';
import { expect, test } from '@playwright/test';

test.use({ baseURL: `http://${LOOPBACK_HOST}:${METRO_PORT}` });

test('Metro answers the status request of a debug build', async ({ request }) => {
  const response = await request.get('/status');

  expect(await response.text()).toBe('packager-status:running');
});

test('Metro serves index.dev.js with the app and the development entry point', async ({
  request,
}) => {
  // With an empty cache Metro compiles every module.
  test.slow();

  const response = await request.get('/index.dev.bundle?platform=android&dev=true', { timeout: 0 });

  await expect(response).toBeOK();
  const bundle = await response.text();
  const expectedModules = ['"index.dev.js"', 'dev/device/main.ts', '"src/App.tsx"'];
  expect(expectedModules.filter((path) => bundle.includes(path))).toEqual(expectedModules);
});
