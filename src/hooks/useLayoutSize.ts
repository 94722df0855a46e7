import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `size` is null until the view that receives `onLayout` has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function onLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports an empty layout; the last visible size stays valid.
    if (width === 0 || (width === size?.width && height === size.height)) return;
    setSize({ width, height });
  }

  return { size, onLayout };
}
