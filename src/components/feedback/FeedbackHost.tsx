import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';

import { DialogSheet } from './DialogSheet';
import { TaskOverlay } from './TaskOverlay';
import { ShowsToastsContext } from './ToastArea';

type Props = {
  /** Contains the `ToastArea`. */
  children: ReactNode;
};

/**
 * Shows the app's dialogs, progress and toasts. A native modal covers everything that is mounted
 * outside it, so each modal has its own host, and the one mounted last is the active one.
 */
export function FeedbackHost({ children }: Props): ReactElement {
  const app = useApp();
  const hostId = useId();
  const isActive = useStore(app.feedbackHosts, ({ hostIds }) => hostIds.at(-1) === hostId);
  const dialog = useStore(app.dialogs, ({ queue }) => queue.at(0));
  const task = useStore(app.tasks, ({ tasks }) => tasks.at(-1));

  useEffect(() => app.feedbackHosts.registerHost(hostId), [app, hostId]);

  return (
    <>
      <ShowsToastsContext value={isActive}>{children}</ShowsToastsContext>
      {isActive && task && <TaskOverlay task={task} />}
      {isActive && dialog && <DialogSheet key={dialog.id} dialog={dialog} />}
    </>
  );
}
