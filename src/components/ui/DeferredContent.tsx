import { startTransition, useEffect, useState, type ReactNode } from 'react';

interface DeferredContentProps {
  /** Shown until `children` have mounted. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in the background, after the content around them. It can be nested. */
export function DeferredContent({ fallback = null, children }: DeferredContentProps) {
  // useDeferredValue would not defer inside a render that is itself deferred.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : fallback;
}
