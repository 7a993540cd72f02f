import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';

const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 45;
const EXTRA_ACTION_DURATION_MS = 2500;

/** Dismisses each toast. It is mounted once, so that a change of screen restarts no timeout. */
export function ToastTimer(): null {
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

  return null;
}
