import type { ReactElement } from 'react';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './iconComponent';

interface InlineButtonProps extends Omit<ButtonProps, 'icon' | 'isIconOnly' | 'variant' | 'size'> {
  compactIcon: IconComponent;
}

/** A small button beside text. A compact layout shows `compactIcon` in place of the label. */
export function InlineButton({ compactIcon, ...buttonProps }: InlineButtonProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Button
      {...buttonProps}
      icon={isCompact ? compactIcon : undefined}
      isIconOnly={isCompact}
      variant="tonal"
      size="small"
    />
  );
}
