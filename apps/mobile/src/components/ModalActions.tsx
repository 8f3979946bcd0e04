import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';

/** Cancel, beside the button that `confirmProps` describes. */
export function ModalActions({
  onCancel,
  ...confirmProps
}: ButtonProps & { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('common.cancel')}
        variant="tonal"
        tone="neutral"
        isDisabled={confirmProps.isBusy}
        onPress={onCancel}
      />
      <Button {...confirmProps} />
    </ButtonRow>
  );
}
