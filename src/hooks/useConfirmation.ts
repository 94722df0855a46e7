import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export const ConfirmationContext = createContext<((options: ConfirmationOptions) => void) | null>(
  null,
);

/** Returns `requestConfirmation`, which opens a sheet over the current screen. */
export function useConfirmation() {
  return useRequiredContext(ConfirmationContext, 'ConfirmationHost');
}
