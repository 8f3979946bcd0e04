import { screen } from '@testing-library/react-native';

import { flushTimers, pressButton } from '../../../__tests__/support/interactions';
import { addSlowCameraPair } from '../../../__tests__/support/scenarios';
import { addPair, createTestApp, renderApp } from '../../../__tests__/support/testApp';

async function startSlowUpload() {
  const app = await createTestApp();
  await addSlowCameraPair(app);
  await addPair(app);
  await renderApp(app);
  await pressButton('Sync');
  await flushTimers(10_000);
}

function listHostElements(root) {
  return root.findAll(({ type }) => typeof type === 'string');
}

test('shows the current file, the file count, the speed and the time left', async () => {
  await startSlowUpload();

  expect(screen.getByText('Uploading VID_1.mp4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Files: 0 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Speed: (9|10)(\.\d+)? MB\/s$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time left: [12] min$/)).toBeOnTheScreen();
});

test('names the running pair on its card and counts it in the header', async () => {
  await startSlowUpload();

  expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/Syncing 0\/1/);
  expect(screen.getByText('Syncing 1 of 2 folders')).toBeOnTheScreen();
});

test('a progress update renders only the progress card and the row of that pair', async () => {
  await startSlowUpload();
  // An element keeps its props object until the component that owns it renders again.
  const previousProps = new Set(listHostElements(screen.root).map(({ props }) => props));

  await flushTimers(5000);

  const countRenderedElements = (root) =>
    listHostElements(root).filter(({ props }) => !previousProps.has(props)).length;
  const cardRenderCount = countRenderedElements(screen.getByTestId('live-progress'));
  const rowRenderCount = countRenderedElements(screen.getByRole('button', { name: 'Camera' }));
  expect(cardRenderCount).toBeGreaterThan(0);
  expect(rowRenderCount).toBeGreaterThan(0);
  expect(countRenderedElements(screen.root)).toBe(cardRenderCount + rowRenderCount);
});
