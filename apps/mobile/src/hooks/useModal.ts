import { useState } from 'react';

interface ModalController {
  modalProps: { isVisible: boolean; onDismiss: () => void; onHidden: () => void };
  /** `nextAction` runs after `onClosed`. Only the first call has an effect. */
  closeModal: (nextAction?: () => void) => void;
}

/**
 * Controls a sheet or dialog that is mounted only while it is open, so that its state starts
 * afresh each time. `onClosed` is called after the closing animation, and must unmount it.
 */
export function useModal(onClosed: () => void): ModalController {
  const [closeRequest, setCloseRequest] = useState<{ nextAction?: () => void } | null>(null);

  function closeModal(nextAction?: () => void): void {
    setCloseRequest((previousRequest) => previousRequest ?? { nextAction });
  }

  return {
    modalProps: {
      isVisible: closeRequest === null,
      onDismiss: () => closeModal(),
      onHidden: () => {
        onClosed();
        closeRequest?.nextAction?.();
      },
    },
    closeModal,
  };
}
