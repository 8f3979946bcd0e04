/** A state file was written by a later release, so this one neither reads nor overwrites it. */
export class NewerVersionError extends Error {
  override readonly name = 'NewerVersionError';
}
