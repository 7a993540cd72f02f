import { useStore } from 'zustand';

import type { Settings } from '@/src/settings/settingsSchema';

import { useApp } from './useApp';

/** Returns a remembered setting and its setter. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useApp();
  const value = useStore(settings, (state) => state[key]);
  return [value, (nextValue) => settings.updateSettings({ [key]: nextValue })];
}
