import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { retrySaves } from '@/src/actions/retrySaves';
import { useApp } from '@/src/hooks/useApp';

import { Notice } from './Notice';

/** Shows while work exists only in memory. Once hidden, it returns with the next failed save. */
export function SaveFailureNotice(): ReactElement | null {
  const app = useApp();
  const isFocused = useIsFocused();
  const failure = useStore(app.writer, (state) => state.saveFailure);
  const [hiddenFailure, setHiddenFailure] = useState<object | null>(null);

  if (!isFocused || !failure || failure === hiddenFailure) {
    return null;
  }
  return (
    <Notice
      variant="errorBanner"
      message="Changes not saved. Keep the app open and free up storage."
      actions={[
        { label: 'Retry', onPress: () => void retrySaves(app) },
        { label: 'Hide', onPress: () => setHiddenFailure(failure) },
      ]}
    />
  );
}
