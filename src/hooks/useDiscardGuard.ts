import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useApp } from './useApp';

/**
 * Asks before Cancel, a swipe or Android's Back closes a screen that has unsaved work. Call the
 * returned function after saving, so that the screen then closes without the question.
 */
export function useDiscardGuard(hasUnsavedWork: boolean): () => void {
  const { dialogs } = useApp();
  const navigation = useNavigation();
  const isDisarmedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const canClose =
      isDisarmedRef.current ||
      (await dialogs.askConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisarmedRef.current = true;
  }, []);
}
