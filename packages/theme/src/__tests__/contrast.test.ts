import { describe, expect, test } from 'vitest';
import { hex as getContrastRatio } from 'wcag-contrast';

import { darkTheme, getToneColors, lightTheme, TONES } from '..';

const MIN_CONTRAST_RATIO = 4.5;

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, canvasGradient }) => {
  const backgrounds = [colors.surface, colors.surfaceInset, ...canvasGradient];

  test.each([
    'textPrimary',
    'textSecondary',
    'primary',
    'success',
    'warning',
    'error',
    'tertiary',
  ] as const)('%s has 4.5:1 contrast on every surface and the canvas', (token) => {
    const ratios = backgrounds.map((background) => getContrastRatio(colors[token], background));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(TONES)('the %s tone has 4.5:1 contrast on its container', (tone) => {
    const { foreground, background } = getToneColors(colors, tone);

    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('onPrimary has 4.5:1 contrast on primary', () => {
    const ratio = getContrastRatio(colors.onPrimary, colors.primary);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
