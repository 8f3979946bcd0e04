import type { ReactElement } from 'react';

import { ModalFrame, type ModalProps } from './ModalFrame';

export function BottomSheet(props: ModalProps): ReactElement {
  return <ModalFrame {...props} variant="sheet" />;
}
