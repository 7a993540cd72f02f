import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns the function that closes the calling route. A double tap closes no second screen. */
export function useCloseModal(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
