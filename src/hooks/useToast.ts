import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** A toast with `isOverTitle` or `onUndo` closes when the route changes. */
export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Shows a short message over the title of a stack screen, so that it covers no content. */
  isOverTitle?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
}

export const ToastContext = createContext<((options: ToastOptions) => void) | null>(null);

/** Returns `showToast`. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastHost');
}
