import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';
import { SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { DialogSheet } from './DialogSheet';
import { SaveFailureNotice } from './SaveFailureNotice';
import { TaskOverlay } from './TaskOverlay';
import { ToastNotice } from './ToastNotice';

type Props = {
  /** The top inset of the host's safe area. Defaults to that of the window. */
  topInset?: number;
};

/**
 * Shows the app's dialogs, progress and toasts. A native modal covers everything that is mounted
 * outside it, so each modal has its own host, and the one mounted last is the active one.
 */
export function FeedbackHost({ topInset }: Props): ReactElement | null {
  const app = useApp();
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const isActive = useStore(app.feedbackHosts, ({ hostIds }) => hostIds.at(-1) === hostId);
  const dialog = useStore(app.dialogs, ({ queue }) => queue.at(0));
  const task = useStore(app.tasks, ({ tasks }) => tasks.at(-1));
  const toast = useStore(app.toasts, (state) => state.toast);

  useEffect(() => app.feedbackHosts.registerHost(hostId), [app, hostId]);

  if (!isActive) {
    return null;
  }
  return (
    <>
      {task && <TaskOverlay task={task} />}
      <View style={[styles.notices, { top: (topInset ?? insets.top) + SPACING.sm }]}>
        <View style={styles.titleArea}>
          {toast && !toast.action && <ToastNotice toast={toast} />}
        </View>
        <SaveFailureNotice />
        {toast?.action && <ToastNotice toast={toast} />}
      </View>
      {dialog && <DialogSheet key={dialog.id} dialog={dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // A plain toast fits between the title bar's buttons, and a notice with buttons goes below them.
  titleArea: {
    minHeight: TOUCH_TARGET_PT + SPACING.xs,
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: TOUCH_TARGET_PT + SPACING.xs,
    pointerEvents: 'none',
  },
});
