export interface ThemeColors {
  surface: string;
  surfaceInset: string;
  outline: string;
  progressTrack: string;
  textPrimary: string;
  textSecondary: string;
  primary: string;
  primaryContainer: string;
  onPrimary: string;
  success: string;
  successContainer: string;
  warning: string;
  warningContainer: string;
  error: string;
  errorContainer: string;
  tertiary: string;
  tertiaryContainer: string;
  ripple: string;
  scrim: string;
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** The stops of the screen background, at 0, 40 and 100% of a 150° gradient. */
  canvasGradient: readonly [string, string, string];
  /** A `boxShadow` value. */
  cardShadow: string | undefined;
}

export const lightTheme: Theme = {
  isDark: false,
  canvasGradient: ['#FFFDF9', '#F5FAFF', '#EAF4FF'],
  cardShadow: '0 10px 32px rgba(64,92,136,0.10)',
  colors: {
    surface: '#FFFFFF',
    surfaceInset: '#F1F6FC',
    outline: '#E1EAF5',
    progressTrack: '#DAE7F5',
    textPrimary: '#151A21',
    textSecondary: '#566170',
    primary: '#126BC4',
    primaryContainer: '#E6F2FE',
    onPrimary: '#FFFFFF',
    success: '#12793A',
    successContainer: '#E1F6E8',
    warning: '#935A06',
    warningContainer: '#FFF2D9',
    error: '#C23434',
    errorContainer: '#FDECEC',
    tertiary: '#6247C9',
    tertiaryContainer: '#EFEBFC',
    ripple: 'rgba(16,30,50,0.12)',
    scrim: 'rgba(16,30,50,0.42)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  canvasGradient: ['#12161D', '#0E151F', '#0B1826'],
  cardShadow: undefined,
  colors: {
    surface: '#19222E',
    surfaceInset: '#212C3B',
    outline: '#2A3748',
    progressTrack: '#2C3B4F',
    textPrimary: '#EDF2F8',
    textSecondary: '#A0AEC0',
    primary: '#62AEF7',
    primaryContainer: '#17314D',
    onPrimary: '#06203A',
    success: '#5FD38B',
    successContainer: '#153324',
    warning: '#F2BC5C',
    warningContainer: '#392C12',
    error: '#FF8D8D',
    errorContainer: '#3F1F22',
    tertiary: '#B4A3FA',
    tertiaryContainer: '#2A2549',
    ripple: 'rgba(237,242,248,0.14)',
    scrim: 'rgba(0,0,0,0.6)',
  },
};

/** The logo is the same in both themes. */
export const logoColors = {
  gradientStart: '#3AA0F5',
  gradientEnd: '#1160BC',
  glyph: '#FFFFFF',
  arrows: '#126BC4',
} as const;
