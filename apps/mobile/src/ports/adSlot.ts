import type { ComponentType } from 'react';

export const AD_SLOT_SIZE = { width: 320, height: 50 } as const;

/** Draws a banner of `AD_SLOT_SIZE`, or nothing. Its parent reserves the area either way. */
export type AdSlot = ComponentType;
