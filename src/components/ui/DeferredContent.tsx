import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` just after its screen has appeared. Use it for content that starts off screen. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
