import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  /** Shown until `children` have mounted. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in the background, so that they do not delay the opening of their screen. */
export function DeferredContent({ fallback = null, children }: DeferredContentProps) {
  return useDeferredValue(true, false) ? children : fallback;
}
