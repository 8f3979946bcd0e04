import { join } from 'node:path';

import { LOOPBACK_HOST, PREVIEW_PORT } from '@pairfold/dev/firebase/testConfiguration';
import { expect, test } from '@playwright/test';

test.use({ baseURL: `http://${LOOPBACK_HOST}:${PREVIEW_PORT}` });

test('the preview serves no file from outside the source directories', async ({ request }) => {
  const response = await request.get(`/@fs${join(import.meta.dirname, '../../firebase.json')}`);

  expect(response.status()).toBe(403);
});

test('the preview lets no other origin read its responses', async ({ request }) => {
  const response = await request.get('/', { headers: { Origin: 'http://localhost:3000' } });

  await expect(response).toBeOK();
  expect(response.headers()).not.toHaveProperty('access-control-allow-origin');
});
