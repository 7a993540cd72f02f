import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';

import { Notice } from './Notice';

const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 45;
const EXTRA_ACTION_DURATION_MS = 2500;

export function ToastNotice(): ReactElement | null {
  const { toasts } = useApp();
  const toast = useStore(toasts, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const readingMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const durationMs = readingMs + (toast.action ? EXTRA_ACTION_DURATION_MS : 0);
    const timeout = setTimeout(toasts.dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast, toasts]);

  if (!toast) {
    return null;
  }

  const { message, action } = toast;
  const handlePress = (): void => {
    toasts.dismissToast();
    action?.onPress();
  };
  return <Notice message={message} actions={action ? [{ ...action, onPress: handlePress }] : []} />;
}
