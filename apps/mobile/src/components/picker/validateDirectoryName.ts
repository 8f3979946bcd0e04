import { countUtf8Bytes, type SyncSide } from '@pairfold/domain';

export type DirectoryNameError =
  'empty' | 'too_long' | 'separator' | 'unsupported_character' | 'unsupported_name';

const MAX_NAME_LENGTH = 255;
const MAX_LOCAL_NAME_BYTES = 255;
const UNSUPPORTED_LOCAL_CHARACTERS = /["*:<>?\\|]/;

function validateLocalName(name: string): DirectoryNameError | null {
  if (UNSUPPORTED_LOCAL_CHARACTERS.test(name)) {
    return 'unsupported_character';
  }
  const isOversized = countUtf8Bytes(name) > MAX_LOCAL_NAME_BYTES;
  return isOversized || name === '.' || name === '..' ? 'unsupported_name' : null;
}

/** Returns null for a valid `name`. Android's storage accepts fewer names than the drive. */
export function validateDirectoryName(name: string, side: SyncSide): DirectoryNameError | null {
  if (name === '') {
    return 'empty';
  }
  if (name.includes('/')) {
    return 'separator';
  }
  if ([...name].length > MAX_NAME_LENGTH) {
    return 'too_long';
  }
  return side === 'local' ? validateLocalName(name) : null;
}
