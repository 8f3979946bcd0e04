import { format } from 'date-fns/format';

import { countUtf8Bytes, type EpochMs, type SyncSide } from '@pairfold/domain';

const MAX_NAME_BYTES = 255;
const MAX_BYTES_PER_CODE_UNIT = 3;
const FULL_WIDTH_OFFSET = 0xfee0;
const CONTROL_PICTURE_OFFSET = 0x2400;
const DELETE_CODE = 0x7f;
/** The second class matches control characters and unpaired surrogates. */
const UNSTORABLE_PATTERN = /["*/:<>?\\|]|[^\x20-\x7e\x80-\ud7ff\ue000-\u{10ffff}]/gu;
const EXTENSION_PATTERN = /^(.+)(\.[^.\s]{1,16})$/s;

function substituteCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= DELETE_CODE) {
    return code === DELETE_CODE ? '\u2421' : '\ufffd';
  }
  return String.fromCharCode(code + (code < 0x20 ? CONTROL_PICTURE_OFFSET : FULL_WIDTH_OFFSET));
}

/** Substitutes what Android cannot store. The result is always exactly one path segment. */
export function toStorableName(name: string): string {
  if (name === '' || name === '.' || name === '..') {
    return '\uff0e'.repeat(Math.max(name.length, 1));
  }
  return name.replace(UNSTORABLE_PATTERN, substituteCharacter);
}

export function isNameTooLong(name: string): boolean {
  return (
    name.length * MAX_BYTES_PER_CODE_UNIT > MAX_NAME_BYTES &&
    countUtf8Bytes(toStorableName(name)) > MAX_NAME_BYTES
  );
}

function insertSuffix({ name, type }: NamedItem, suffix: string): string {
  const match = type === 'directory' ? null : EXTENSION_PATTERN.exec(name);
  const ending = suffix + (match?.[2] ?? '');
  const stem = Array.from(match?.[1] ?? name).slice(0, MAX_NAME_BYTES);
  while (isNameTooLong(stem.join('') + ending)) {
    stem.pop();
  }
  return stem.join('') + ending;
}

interface NamedItem {
  name: string;
  type: string;
}

/** Returns `name (label).ext`, shortened to fit, with a counter while `isTaken` rejects it. */
export function findFreeName(
  item: NamedItem,
  label: string,
  isTaken: (candidate: string) => boolean,
): string {
  let candidate = insertSuffix(item, ` (${label})`);
  for (let counter = 2; isTaken(candidate); counter += 1) {
    candidate = insertSuffix(item, ` (${label}) (${counter})`);
  }
  return candidate;
}

/** The date is in the device's time zone. */
export function formatCopyLabel(side: SyncSide, modifiedAt: EpochMs): string {
  return `${side} ${format(modifiedAt, 'yyyy-MM-dd')}`;
}
