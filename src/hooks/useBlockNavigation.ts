import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/** Ignores Android's back button and disables the iOS back swipe while the caller is mounted. */
export function useBlockNavigation(): void {
  const navigation = useNavigation();
  usePreventRemove(true, () => {});
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
