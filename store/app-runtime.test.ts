import { countRows, insertTestSession } from '@/test/database/test-database';
import { createFakeServices } from '@/test/fakes';

import { openRuntime } from './app-runtime';

it('deletes a recording that a killed app left', async () => {
  const services = createFakeServices();
  services.recognizer.hasRecording = true;

  await openRuntime(services);

  expect(services.recognizer.hasRecording).toBe(false);
});

it('deletes an empty session that a killed app left', async () => {
  const services = createFakeServices();
  const killedRuntime = await openRuntime(services);
  await insertTestSession(killedRuntime.database, { status: 'in_progress', attempts: [] });

  const { database } = await openRuntime(services);

  expect(await countRows(database, 'sessions')).toBe(0);
});

it('relaunches on a full disk', async () => {
  const services = createFakeServices();
  await openRuntime(services);
  services.databaseDriver.setWritesFailing(true);

  await expect(openRuntime(services)).resolves.toBeDefined();
});

it('closes the database when the settings cannot be read', async () => {
  const services = createFakeServices();
  services.databaseDriver.setStatementListener((sql) => {
    if (sql.includes('FROM settings')) throw new Error('disk I/O error');
  });

  await Promise.allSettled([openRuntime(services)]);

  expect(services.databaseDriver.isConnected()).toBe(false);
});
