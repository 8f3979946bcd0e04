import { onTestFinished } from 'vitest';

import { createTemporaryDirectory, removeDirectory } from '../temporaryDirectory';

/** Creates a directory that is removed when the current test ends. */
export async function createTestDirectory() {
  const directory = await createTemporaryDirectory();
  onTestFinished(() => removeDirectory(directory));
  return directory;
}
