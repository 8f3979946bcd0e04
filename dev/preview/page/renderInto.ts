import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderInto(target: Document, containerId: string, element: ReactElement): void {
  const container = target.getElementById(containerId);
  if (!container) {
    throw new Error(`${target.URL} has no element with the ID ${containerId}`);
  }
  createRoot(container).render(element);
}
