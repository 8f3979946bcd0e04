/** Returns the gitignore pattern that matches only `relativePath`. */
export function createExclusionPattern(relativePath: string): string {
  // A character class protects a trailing space, which gitignore and the rules form both trim.
  return `/${relativePath.replace(/[\\*?[\]]/g, '\\$&').replace(/ $/, '[ ]')}`;
}
