import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';

type Props = Pick<ViewProps, 'children' | 'onLayout' | 'style'>;

/** Hides what `TaskOverlay` covers from TalkBack, which ignores `accessibilityViewIsModal`. */
export function InertDuringTask(viewProps: Props): ReactElement {
  const isTaskRunning = useStore(useApp().tasks, ({ tasks }) => tasks.length > 0);

  return (
    <View
      collapsable={false}
      importantForAccessibility={isTaskRunning ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}
