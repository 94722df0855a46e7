import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/theme';

/** Covers its parent on mount, so that the second tap of a double tap presses nothing in it. */
export function DoubleTapBlocker() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
