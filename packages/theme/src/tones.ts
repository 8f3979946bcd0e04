import type { ThemeColors } from './colors';

export const TONES = ['primary', 'success', 'warning', 'error', 'tertiary', 'neutral'] as const;
export type Tone = (typeof TONES)[number];

export interface ToneColors {
  foreground: string;
  background: string;
}

export function getToneColors(colors: ThemeColors, tone: Tone): ToneColors {
  if (tone === 'neutral') {
    return { foreground: colors.textSecondary, background: colors.surfaceInset };
  }
  return { foreground: colors[tone], background: colors[`${tone}Container`] };
}
