import './doubles/installNativeDoubles';

import { deviceSecureStore as secureStore } from '../deviceSecureStore';
import { keychain } from './doubles/systemModules';

test('removing one key keeps the others', async () => {
  await secureStore.setItem('first', 'a');
  await secureStore.setItem('second', 'b');

  await secureStore.removeItem('first');

  expect(await secureStore.getItem('first')).toBeNull();
  expect(await secureStore.getItem('second')).toBe('b');
});

test('uses the storage that is readable while the screen is locked', async () => {
  await secureStore.setItem('key', 'value');

  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options.storage).toBe('KeystoreAESGCM_NoAuth');
  expect(options.accessControl).toBeUndefined();
});

test('a failed read rejects, so that it is not taken for a sign-out', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(secureStore.getItem('key')).rejects.toThrow('Keystore unavailable');
});
