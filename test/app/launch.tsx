import { renderAsync, screen } from '@testing-library/react-native';

import App from '@/app/App';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import { openDatabase } from '@/services/database/database';
import type { Database } from '@/services/database/database.types';
import { saveSettings } from '@/services/database/settings.queries';
import { insertTestSession, type TestSession } from '@/test/database/test-database';
import { createFakeServices, type FakeServices } from '@/test/fakes';

export interface LaunchOptions {
  services?: FakeServices;
  settings?: Partial<Settings>;
  sessions?: TestSession[];
}

/** Renders the app on whatever `services` has stored; new services are a fresh install. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  await renderAsync(<App services={services} />);
  return services;
}

/** Stores `settings` and `sessions` for a learner who has finished onboarding, then renders. */
export async function launchApp({
  services = createFakeServices(),
  settings,
  sessions = [],
}: LaunchOptions = {}): Promise<FakeServices> {
  const database = await openDatabase(services.databaseDriver);
  await saveSettings(database, { ...DEFAULT_SETTINGS, onboarded: true, ...settings });
  for (const session of sessions) await insertTestSession(database, session);
  return renderApp(services);
}

async function killApp({ recognizer }: FakeServices): Promise<void> {
  const { hasRecording } = recognizer;
  await screen.unmountAsync();
  // Unmounting deletes the recording; a killed process runs no cleanup.
  recognizer.hasRecording = hasRecording;
}

/** Kills the app and starts it again `elapsedMinutes` later. */
export async function relaunchApp(services: FakeServices, elapsedMinutes = 0): Promise<void> {
  await killApp(services);
  jest.setSystemTime(Date.now() + elapsedMinutes * 60_000);
  await renderApp(services);
}

/** Kills the app, because the file accepts one connection, and opens what it stored. */
export async function openStoredDatabase(services: FakeServices): Promise<Database> {
  await killApp(services);
  return openDatabase(services.databaseDriver);
}
