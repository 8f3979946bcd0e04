import { logoColors } from '@pairfold/theme';
import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function Logo({ size = 96 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logoColors.gradientStart} />
          <Stop offset="1" stopColor={logoColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="108" height="108" rx="30" fill={`url(#${gradientId})`} />
      <Path
        d="M33 31a6 6 0 0 1 6-6h13l6 7h23a6 6 0 0 1 6 6v27a6 6 0 0 1-6 6H39a6 6 0 0 1-6-6z"
        fill={logoColors.glyph}
        opacity={0.42}
      />
      <Path
        d="M21 43a6 6 0 0 1 6-6h13l6 7h23a6 6 0 0 1 6 6v27a6 6 0 0 1-6 6H27a6 6 0 0 1-6-6z"
        fill={logoColors.glyph}
      />
      <Path
        d="M41 72V55m-6 6 6-6 6 6M55 55v17m-6-6 6 6 6-6"
        fill="none"
        stroke={logoColors.arrows}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
