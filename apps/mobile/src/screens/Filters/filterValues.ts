import type { PairFilters } from '@pairfold/domain';

export interface FilterValues {
  patternsText: string;
  maxMegabytesText: string;
  excludeHiddenFiles: boolean;
}

/** Keeps the rules of 50 pairs within the size limit of a backup. */
export const MAX_PATTERNS_LENGTH = 10_000;

const BYTES_PER_MEGABYTE = 1_000_000;
/** At most two decimals, so that a thousands separator ("1,000") is not read as a decimal one. */
const MEGABYTES_PATTERN = /^\d{0,9}([.,]\d{1,2})?$/;

export function parsePatterns(patternsText: string): string[] {
  return patternsText
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function parseMaxFileSize(megabytesText: string): number | null {
  if (megabytesText.trim() === '') {
    return null;
  }
  return Math.round(Number(megabytesText.replace(',', '.')) * BYTES_PER_MEGABYTE);
}

/** Empty text is valid, and means no limit. */
export function isValidMaxMegabytes(megabytesText: string): boolean {
  return MEGABYTES_PATTERN.test(megabytesText.trim()) && parseMaxFileSize(megabytesText) !== 0;
}

export function toFilterValues(filters: PairFilters): FilterValues {
  const { patterns, maxFileSizeBytes, excludeHiddenFiles } = filters;
  return {
    patternsText: patterns.join('\n'),
    maxMegabytesText:
      maxFileSizeBytes === null ? '' : String(maxFileSizeBytes / BYTES_PER_MEGABYTE),
    excludeHiddenFiles,
  };
}

export function toPairFilters(values: FilterValues): PairFilters {
  return {
    patterns: parsePatterns(values.patternsText),
    maxFileSizeBytes: parseMaxFileSize(values.maxMegabytesText),
    excludeHiddenFiles: values.excludeHiddenFiles,
  };
}
