import { clampOptions, DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

import type { Database } from './database.types';

interface SettingsRow extends Omit<Settings, 'feedbackEnabled' | 'onboarded'> {
  feedbackEnabled: number;
  onboarded: number;
}

/** Returns `DEFAULT_SETTINGS` until the first save. */
export async function loadSettings(database: Database): Promise<Settings> {
  const [row] = await database.withConnection((connection) =>
    connection.getAllAsync<SettingsRow>(
      `SELECT mode, delay_sec AS delaySec, speed, advance, feedback_enabled AS feedbackEnabled,
         onboarded, text_visibility AS textVisibility
       FROM settings`,
      [],
    ),
  );
  if (!row) return DEFAULT_SETTINGS;
  return { ...row, feedbackEnabled: row.feedbackEnabled === 1, onboarded: row.onboarded === 1 };
}

/** Stores `settings`, with `delaySec` and `speed` clamped to their ranges. */
export async function saveSettings(database: Database, settings: Settings): Promise<void> {
  const { mode, delaySec, speed, advance, feedbackEnabled, onboarded, textVisibility } =
    clampOptions(settings);
  await database.withConnection((connection) =>
    connection.runAsync(
      `INSERT OR REPLACE INTO settings
         (id, mode, delay_sec, speed, advance, feedback_enabled, onboarded, text_visibility)
       VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
      [mode, delaySec, speed, advance, Number(feedbackEnabled), Number(onboarded), textVisibility],
    ),
  );
}
