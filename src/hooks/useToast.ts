import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. Such a toast closes when the route changes. */
  onUndo?: () => void;
}

export const ToastContext = createContext<((options: ToastOptions) => void) | null>(null);

/** Returns `showToast`. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastHost');
}
