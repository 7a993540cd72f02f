import { attemptAsync } from 'es-toolkit';

import { settingsSchema, type Settings } from './settingsSchema';

export const SETTINGS_KEY = 'wubsmith.settings';

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export function createDefaultSettings(): Settings {
  return settingsSchema.parse({});
}

/** Unreadable settings give the defaults, since they hold none of the user's work. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const [, settings] = await attemptAsync(async () =>
    settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? '{}')),
  );
  return settings ?? createDefaultSettings();
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
