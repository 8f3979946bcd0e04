import type { ReactElement } from 'react';

import { ModalFrame, type ModalProps } from './ModalFrame';

export function Dialog(props: ModalProps): ReactElement {
  return <ModalFrame {...props} variant="dialog" />;
}
