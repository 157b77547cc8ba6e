import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onPress` is defined, Android's back button calls it instead of navigating. */
export function useAndroidBackButton(onPress: (() => void) | undefined) {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
