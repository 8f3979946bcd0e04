import { screen, within } from '@testing-library/react-native';

import { longPressButton, pressButton, pressControl } from './support/interactions';
import { addCameraPair } from './support/scenarios';
import { addPair, createTestApp, getPairs, renderApp } from './support/testApp';

async function changeSettings(intervalLabel) {
  await pressControl('switch', 'Wi-Fi only');
  await pressButton('Auto Sync interval');
  await pressControl('radio', intervalLabel);
}

async function removePair(pairName) {
  await longPressButton(pairName);
  await pressButton('Remove');
  await pressButton('Remove');
}

function getPairCard(pairName) {
  return within(screen.getByRole('button', { name: pairName }));
}

test('10. backup and restore: both pairs return with their types and the settings', async () => {
  const app = await createTestApp();
  const expectedPairs = [await addCameraPair(app), await addPair(app)];
  await renderApp(app);
  await pressControl('tab', 'Settings');
  await changeSettings('3 hours');

  await pressButton('Backup configuration');
  await changeSettings('15 minutes');
  await pressControl('tab', 'Folders');
  await removePair('Camera');
  await removePair('Notes');
  expect(screen.getByRole('heading', { name: 'No folders yet' })).toBeOnTheScreen();
  await pressControl('tab', 'Settings');
  await pressButton('Restore configuration');
  await pressButton('Latest');
  await pressButton('Restore');
  await pressButton('Go to Folders');

  expect(getPairCard('Camera').getByText('Upload only')).toBeOnTheScreen();
  expect(getPairCard('Notes').getByText('Two-way, confirm')).toBeOnTheScreen();
  expect(getPairs(app)).toEqual(expectedPairs);
  await pressControl('tab', 'Settings');
  expect(screen.getByRole('button', { name: 'Auto Sync interval' })).toHaveTextContent(/3 hours/);
  expect(screen.getByRole('switch', { name: 'Wi-Fi only' })).not.toBeChecked();
});
